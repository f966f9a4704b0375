import fc from 'fast-check';
import {commandsFor} from '../../src/editor/commands';
import {bodyOf} from '../support/docx';
import {editFile, Editing} from '../support/editing';
import {applyEdits, factsOf, randomEdits} from '../support/random_edits';
import {tangledDocx} from '../support/samples';

const ANCHORS =
  /<w:(bookmarkStart|bookmarkEnd|fldChar|sdt|ins|del|sectPr|txbxContent)\b/g;

const anchorsIn = async bytes => (await bodyOf(bytes)).match(ANCHORS).sort();

test('after any edits the file reopens as the same document, and undoing them gives the original', async () => {
  const original = await tangledDocx();
  const {file} = await editFile(original);
  const anchors = await anchorsIn(original);
  const property = fc.asyncProperty(
    randomEdits(Object.keys(commandsFor(file))),
    async steps => {
      const editing = new Editing(file);
      applyEdits(editing, steps);
      const saved = await editing.save();
      expect(factsOf((await editFile(saved)).state.doc)).toEqual(
        factsOf(editing.state.doc),
      );
      expect(await anchorsIn(saved)).toEqual(anchors);
      expect(await editing.undoAll().save()).toBe(original);
    },
  );
  await fc.assert(property, {
    seed: Number(process.env.SEED ?? 1),
    numRuns: Number(process.env.RUNS ?? 150),
    includeErrorInReport: true,
  });
}, 600000);
