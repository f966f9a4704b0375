import {autorun, reaction} from 'mobx';
import {counted} from '../utils/counted';
import {store} from './store';

/** Find and replace. */
export default store('Find')
  .volatile(() => ({
    is_open: false,
    query: '',
    replacement: '',
    match_case: false,
    count: 0,
    index: 0,
  }))
  .actions(self => {
    async function replaceWith(call) {
      const {banner, editor, page} = self.root;
      const {replaced, locked} = await editor.workOn(() =>
        page.call(call, self.replacement),
      );
      if (locked > 0) {
        banner.show({
          icon: 'lock',
          title: replaced > 0 && `Replaced ${replaced}`,
          message: `Left ${counted(locked, 'match', 'matches')} in locked content, such as a field or a tracked change.`,
        });
      }
      return locked === 0 && replaced;
    }

    return {
      load() {
        const {editor, page} = self.root;
        page.on('found', self.update);
        reaction(() => editor.document, self.close);
        // A page that has restarted is told of the search again.
        autorun(() => {
          if (!editor.is_loading) {
            const query = self.is_open ? self.query : '';
            page.tell('find', query, {matchCase: self.match_case});
          }
        });
      },

      open() {
        self.root.markdownPreview.hide();
        self.is_open = true;
      },

      close() {
        self.is_open = false;
      },

      step: direction => self.root.page.tell('findNext', direction),

      replace: () => replaceWith('replaceCurrent'),

      async replaceAll() {
        const replaced = await replaceWith('replaceAll');
        if (replaced) {
          self.env.device.toast(`Replaced ${replaced}`);
        }
      },
    };
  });
