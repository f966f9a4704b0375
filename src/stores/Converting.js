import {reaction} from 'mobx';
import {flow} from 'mobx-state-tree';
import {withExtension} from '../utils/file_names';
import {FORMATS} from './enums/formats';
import {store} from './store';

const listOf = names =>
  names.length > 1
    ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`
    : names[0];

/** Turns the open .doc into a .docx beside it. The original is never written. */
export default store('Converting')
  .volatile(() => ({left_out: [], is_converting: false}))
  .views(self => ({
    get is_offered() {
      const {is_open, document} = self.root.editor;
      return is_open && document.format === 'doc';
    },
    get caveat() {
      return self.left_out.length > 0
        ? `The copy leaves out ${listOf(self.left_out)}. The original stays as it is.`
        : 'The copy is a new file. The original stays as it is.';
    },
  }))
  .actions(self => {
    async function writeCopy({folder, name}) {
      const {page, writing} = self.root;
      const path = `${folder}/converted`;
      await page.receiveFile(await page.call('exportConverted'), path);
      return writing.writeThroughPicker(path, {
        name: withExtension(name, 'docx'),
        ...FORMATS.docx,
      });
    }

    return {
      start() {
        reaction(() => self.root.editor.current, self.askWhatIsLeftOut);
      },

      askWhatIsLeftOut: flow(function* () {
        self.left_out = [];
        if (self.is_offered) {
          self.left_out = yield self.root.page
            .call('listLeftOut')
            .catch(() => []);
        }
      }),

      convert: flow(function* () {
        const {banner, editor, opening} = self.root;
        const {caveat} = self;
        self.is_converting = true;
        try {
          const copy = yield editor.workOn(writeCopy);
          if (copy && (yield opening.openFile(copy))) {
            banner.show({title: 'Saved an editable copy', message: caveat});
          }
        } catch (error) {
          banner.showFailure("This file couldn't be converted.", error);
        } finally {
          self.is_converting = false;
        }
      }),
    };
  });
