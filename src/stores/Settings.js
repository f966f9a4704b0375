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

  async clearRecents() {
    const {aiRequests, dialogs, places, recents, sharing} = self.root;
    const isSure = await dialogs.confirm({
      title: 'Clear recents?',
      message:
        'This empties the list, and deletes past AI answers and Deckle’s copies of files that were sent to it. Your own files stay where they are.',
      verb: 'Clear',
    });
    if (isSure) {
      await Promise.all(
        [aiRequests, places, recents, sharing].map(each => each.clear()),
      );
      self.env.device.toast('Recents cleared');
    }
  },
}));
