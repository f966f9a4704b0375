import fs from 'node:fs';
import fc from 'fast-check';
import maxBy from 'lodash-es/maxBy';
import {commandsFor} from '../../src/editor/commands';
import {paragraphsIn} from '../../src/formats/document/walk';
import {editFile} from '../support/editing';
import {applyEdits, factsOf, randomEdits} from '../support/random_edits';
import {
  compare,
  filesThatOpen,
  readInLibreOffice,
  sampleOf,
  writeScratch,
} from './support/corpus';

const TYPED = ' Zq<&😀न';
const FILES = filesThatOpen('docx');

test.each(FILES)(
  '$name takes a typed word, and nothing else in it changes',
  async ({name, file}) => {
    const editing = await editFile(fs.readFileSync(file));
    const free = paragraphsIn(editing.state.doc).filter(
      ({node}) => !node.attrs.lock,
    );
    const {node, pos} = maxBy(free, paragraph => paragraph.node.childCount);
    editing.selectRange(pos + 1 + (node.firstChild?.nodeSize ?? 0)).type(TYPED);
    const check = node.attrs.sourceXmlRef
      ? ['--typed', TYPED]
      : ['--structure'];
    expect(
      await compare(file, writeScratch(name, await editing.save()), ...check),
    ).toBe('ok');
    expect(await editing.undoAll().save()).toBe(editing.file.bytes);
  },
);

describe('after random edits', () => {
  const saved = [];

  test.each(sampleOf(FILES, 8))(
    '$name keeps its structure and reopens as the same document',
    async ({name, file}) => {
      const editing = await editFile(fs.readFileSync(file));
      const seed = Number(process.env.SEED ?? 1) + editing.file.bytes.length;
      applyEdits(
        editing,
        fc
          .sample(randomEdits(Object.keys(commandsFor(editing.file))), {
            seed,
            numRuns: 4,
          })
          .flat(),
      );
      const bytes = await editing.save();
      saved.push(writeScratch(name, bytes));
      expect(await compare(file, saved.at(-1), '--structure')).toBe('ok');
      expect(factsOf((await editFile(bytes)).state.doc)).toEqual(
        factsOf(editing.state.doc),
      );
      expect(await editing.undoAll().save()).toBe(editing.file.bytes);
    },
  );

  test('LibreOffice opens every result', async () => {
    const texts = await readInLibreOffice(saved);
    expect(saved.filter((_, index) => texts[index] === null)).toEqual([]);
  }, 900000);
});
