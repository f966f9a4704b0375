import {types} from 'mobx-state-tree';
import {persist} from './persist';
import {store} from './store';

export const PAGE_SIZES = ['A4', 'Letter'];

export default store('Settings', {
  aiConsent: false,
  consentAt: types.maybeNull(types.Date),
  onDeviceOnly: false,
  pageSize: types.optional(types.enumeration(PAGE_SIZES), 'A4'),
}).actions(self => ({
  load: () => persist(self, 'Settings'),

  update(changes) {
    Object.assign(self, changes);
  },
}));
