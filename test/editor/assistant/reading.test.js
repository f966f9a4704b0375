import {locateCitations} from '../../../src/editor/assistant/citations';
import {readParagraphs} from '../../../src/editor/assistant/read_paragraphs';
import {field, p, r, tbl, tr} from '../../support/docx';
import {edit} from '../../support/editing';
import {listed, NUMBERING} from '../../support/samples';

const textsOf = ({state}, options) =>
  readParagraphs(state, {limit: 100, ...options}).paragraphs.map(
    ({text}) => text,
  );

test('only visible body text is read', async () => {
  const byStyle = r('secret', '<w:rStyle w:val="Secret"/>');
  const runs = [
    r('Shown '),
    r('secret', '<w:vanish/>'),
    byStyle,
    '<w:del w:id="1"><w:r><w:delText>secret</w:delText></w:r></w:del>',
    `<w:moveFrom w:id="2">${r('secret')}</w:moveFrom>`,
    `<w:ins w:id="3">${r('added ')}${byStyle}</w:ins>`,
    field('REF secret', 'field'),
    '<w:r><w:commentReference w:id="0"/></w:r>',
  ];
  const editing = await edit(p(runs.join('')) + p() + tbl([tr(['A', 'B'])]), {
    styles:
      '<w:style w:type="character" w:styleId="Secret"><w:rPr><w:vanish/></w:rPr></w:style>',
    comments: `<w:comment w:id="0">${p('secret')}</w:comment>`,
  });
  expect(textsOf(editing)).toEqual(['Shown added field', 'A', 'B']);
});

test('the limit cuts between characters, and a rewrite between paragraphs', async () => {
  const editing = await edit(p('abc') + p('d😀e'));
  expect(textsOf(editing, {limit: 5})).toEqual(['abc', 'd']);
  expect(textsOf(editing, {limit: 5, onlyWhole: true})).toEqual(['abc']);
  const isPartial = limit => readParagraphs(editing.state, {limit}).isPartial;
  expect([6, 7].map(isPartial)).toEqual([true, false]);
});

test('a selection is read as the paragraphs that it has text of', async () => {
  const editing = await edit(p('One') + p('Two words') + p('Three'));
  editing.selectRange(editing.positionOf('words'), editing.positionOf('Three'));
  expect(textsOf(editing, {onlySelected: true})).toEqual(['Two words']);
});

test.each([
  ['by its id', 'p2', 'loosely put', 'p2'],
  ['by its id, though an earlier paragraph has the quote', 'p2', 'The', 'p2'],
  ['by its quote, once the id has gone', 'p9', '"tenant\'s  deposit…"', 'p2'],
  ['by its quote, if the id is of another paragraph', 'p1', 'deposit', 'p2'],
  ['nowhere, if neither fits', 'p9', 'pets', null],
  ['nowhere, with a blank quote', 'p9', '…', null],
])('a citation is found %s', async (_, paragraphId, quote, found) => {
  const {state} = await edit(p('The rent') + p('The tenant’s deposit'));
  expect(locateCitations(state, [{paragraphId, quote}])).toEqual([found]);
});

describe('automatic numbers', () => {
  const contract = () =>
    edit(
      p('Rent', listed(1)) +
        p('Due monthly', listed(1, 1)) +
        p('Keys', listed(2)),
      {numbering: NUMBERING},
    );

  test('are read, but not as text to change', async () => {
    const editing = await contract();
    expect(textsOf(editing)).toEqual(['1. Rent', '1(a) Due monthly', 'Keys']);
    expect(textsOf(editing, {onlyEditable: true})).toEqual([
      'Rent',
      'Due monthly',
      'Keys',
    ]);
  });

  test('may be part of a quote', async () => {
    const {state} = await contract();
    const citation = {paragraphId: 'p9', quote: '1(a) Due'};
    expect(locateCitations(state, [citation])).toEqual(['p2']);
  });
});
