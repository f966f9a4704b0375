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
    },

    show: flow(function* () {
      const {page} = self.root;
      self.is_shown = true;
      page.tell('blur');
      const content = yield page.call('splitMarkdown').catch(self.hide);
      self.content = self.is_shown ? content : null;
    }),

    hide() {
      self.is_shown = false;
      self.content = null;
    },
  }));
