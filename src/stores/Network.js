import {store} from './store';

export default store('Network')
  .volatile(() => ({is_online: true}))
  .actions(self => ({
    load() {
      self.env.device.watchConnection(is_online => self.update({is_online}));
    },
  }));
