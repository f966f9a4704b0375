import {flow, types} from 'mobx-state-tree';
import {boxOf, pathOf, PEN_WIDTH} from '../utils/strokes';
import {INKS} from './enums/inks';
import {persist} from './persist';
import {store} from './store';

// A finger writes about twice as large as a pen. The limits are in points.
const SCALE = 0.5;
const WIDEST = 170;
const TALLEST = 60;

function sizeOnPage({width, height}) {
  const scale = Math.min(SCALE, WIDEST / width, TALLEST / height);
  return {width: width * scale, height: height * scale};
}

/** The user's signature, kept on the device until they delete it. */
export default store('Signature', {
  strokes: types.frozen([]),
  ink: INKS[0].value,
})
  .views(self => ({
    get is_kept() {
      return self.strokes.length > 0;
    },
  }))
  .actions(self => ({
    load: () => persist(self, 'Signature'),

    keep(strokes) {
      self.strokes = strokes;
    },

    setInk(ink) {
      self.ink = ink;
    },

    /** Places it at the caret. */
    insert: () =>
      self.root.editor.workOn(async () => {
        const {editor, page} = self.root;
        const box = boxOf(self.strokes);
        const dataUrl = await page.call('drawSignature', {
          path: pathOf(self.strokes),
          box,
          color: self.ink,
          penWidth: PEN_WIDTH,
        });
        editor.run('insertPicture', {
          dataUrl,
          ...sizeOnPage(box),
          description: 'Signature',
        });
      }),

    delete: flow(function* () {
      const isWanted = yield self.root.dialogs.confirm({
        title: 'Delete your signature?',
        message: 'It stays in the documents that you have already signed.',
        verb: 'Delete',
      });
      if (isWanted) {
        self.strokes = [];
      }
    }),
  }));
