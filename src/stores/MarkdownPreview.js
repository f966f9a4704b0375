import {reaction} from 'mobx';
import {flow} from 'mobx-state-tree';
import {store} from './store';

/** Whether a Markdown file shows as it will be read, and the `content` to draw if so. */
export default store('MarkdownPreview')
  .volatile(() => ({is_shown: false, content: null}))
  .views(self => ({
    get is_available() {
      const {is_open, document} = self.root.editor;
      return is_open && document.format === 'md';
    },
  }))
  .actions(self => ({
    start() {
      reaction(() => self.root.editor.document, self.hide);
      // The assistant, Review changes and Scan can all edit behind the preview.
      self.root.page.on('edits', self.redraw);
    },

    show() {
      const {find, page} = self.root;
      self.is_shown = true;
      find.close();
      page.tell('blur');
      return self.redraw();
    },

    redraw: flow(function* () {
      if (self.is_shown) {
        const content = yield self.root.page
          .call('splitMarkdown')
          .catch(self.hide);
        self.content = self.is_shown ? content : null;
      }
    }),

    hide() {
      self.is_shown = false;
      self.content = null;
    },
  }));
