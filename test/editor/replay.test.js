import fc from 'fast-check';
import {closeHistory, redo, undo} from 'prosemirror-history';
import {TextSelection} from 'prosemirror-state';
import {deleteBackward} from '../../src/editor/commands/deleting';
import {splitParagraph} from '../../src/editor/commands/enter';
import {toggleFormat} from '../../src/editor/commands/run_format';
import {typeText} from '../../src/editor/commands/typing';
import {Session} from '../../src/editor/session';
import {openFile} from '../../src/formats/open_file';
import {bookmark, docx, field, p, r, tbl, tr} from '../support/docx';
import {HEADLESS} from '../support/page';

const BODY =
  p('One 😀') +
  p(r('Two ', '<w:i/>') + field('PAGE', '2') + bookmark(r('marked'))) +
  tbl([tr(['a', 'b'])]) +
  p('Last');

const edit = change => (state, dispatch) => dispatch(change(state.tr, state));

const ACTIONS = {
  type: edit(change => typeText(change, 'x')),
  pause: edit(closeHistory),
  // A bare split copies the paragraph's id, so a plugin appends a transaction to it.
  split: edit((change, {selection}) => change.split(selection.head)),
  aside: edit(change =>
    change.insertText('y', 2).setMeta('addToHistory', false),
  ),
  enter: splitParagraph,
  backspace: deleteBackward,
  bold: toggleFormat('bold'),
  undo,
  redo,
};

const select = shares =>
  edit((change, {doc}) => {
    const ends = shares.map(share =>
      doc.resolve(Math.floor((doc.content.size * share) / 100)),
    );
    return change.setSelection(TextSelection.between(...ends));
  });

/** Every document that Redo and then Undo lead to. */
function historyOf({view}) {
  const docs = [view.state.doc.toJSON()];
  for (const move of [redo, undo]) {
    while (move(view.state, view.dispatch)) {
      docs.push(view.state.doc.toJSON());
    }
  }
  return docs;
}

test('a journal gives back the same document, and the same steps of Undo and Redo', async () => {
  const file = await openFile(await docx(BODY), 'A.docx');
  const action = fc.oneof(
    {weight: 5, arbitrary: fc.constantFrom(...Object.keys(ACTIONS))},
    {weight: 1, arbitrary: fc.tuple(fc.nat(100), fc.nat(100))},
  );
  fc.assert(
    fc.property(fc.array(action, {maxLength: 40, size: 'max'}), actions => {
      let steps = '';
      const live = new Session((_, {lines = ''}) => (steps += lines), HEADLESS);
      live.show(file);
      for (const each of actions) {
        (ACTIONS[each] ?? select(each))(
          live.view.state,
          live.view.dispatch,
          live.view,
        );
      }
      const restored = new Session(() => {}, HEADLESS);
      restored.show(file, {steps});
      expect(historyOf(restored)).toEqual(historyOf(live));
    }),
    {numRuns: 60, seed: 1},
  );
});
