import {store} from './store';

export default store('Network')
  .volatile(() => ({is_online: true}))
  .actions(self => ({
    load() {
      self.env.device.watchConnection(self.setOnline);
    },

    setOnline(isOnline) {
      self.is_online = isOnline;
    },
  }));
