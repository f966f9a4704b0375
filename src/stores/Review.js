import {flow} from 'mobx-state-tree';
import {store} from './store';

const PAGE_OF_CHANGES = 50;

/** What differs from the file as it was opened. `changes` is null until it is known. */
export default store('Review')
  .volatile(() => ({changes: null, count: 0, is_reverting: false}))
  .actions(self => {
    const fetchFirst = flow(function* (limit) {
      Object.assign(self, yield self.root.page.call('listChanges', limit));
    });

    return {
      begin() {
        self.changes = null;
        return fetchFirst(PAGE_OF_CHANGES);
      },

      fetchMore: () =>
        self.changes?.length < self.count &&
        fetchFirst(2 * self.changes.length),

      show(index) {
        self.root.markdownPreview.hide();
        self.root.page.tell('showChange', index);
      },

      revert: flow(function* (index) {
        // The places in the list shift, so a second tap would revert the next change.
        if (!self.is_reverting) {
          self.is_reverting = true;
          try {
            yield self.root.page.call('revertChange', index);
            yield fetchFirst(self.changes.length);
          } finally {
            self.is_reverting = false;
          }
        }
      }),
    };
  });
