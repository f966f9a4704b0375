import fc from 'fast-check';
import {readParagraphs} from '../../../src/editor/assistant/read_paragraphs';
import {
  applySuggestions,
  previewSuggestions,
} from '../../../src/editor/assistant/suggestions';
import {wordEdits} from '../../../src/editor/assistant/word_edits';
import {bookmark, field, p, r, sdt} from '../../support/docx';
import {edit, editFile, Editing} from '../../support/editing';

const b = text => r(text, '<w:b/>');
const link = text => `<w:hyperlink w:anchor="top">${r(text)}</w:hyperlink>`;

const rewriteOf = ({state}, replacement) => {
  const [{id, text}] = readParagraphs(state, {limit: Infinity}).paragraphs;
  return {paragraphId: id, original: text, replacement, accepted: true};
};

const fix = (original, replacement, more) => ({
  paragraphId: 'p1',
  original,
  replacement,
  reason: 'Spelling',
  accepted: true,
  ...more,
});

const HIDDEN = r('secret', '<w:vanish/>');
const NOTE = '<w:r><w:rPr><w:i/></w:rPr><w:footnoteReference w:id="1"/></w:r>';
const DATE = field('DATE', '5 May');

test.each([
  [
    'bold words stay bold',
    r('Pay ') + b('Rs 500') + r(' now.'),
    'Kindly send us Rs 500 today.',
    r('Kindly send us ') + b('Rs 500') + r(' today.'),
  ],
  [
    'bold words stay bold when the rest moves',
    b('Rent') + r(' is due on the first day'),
    'on the first day comes Rent',
    r('on the first day comes ') + b('Rent'),
  ],
  [
    'a new word looks like the one that it replaces',
    r('a ') + b('big') + r(' dog'),
    'one huge cat',
    r('one ') + b('huge') + r(' cat'),
  ],
  [
    'a word added among bold ones is bold',
    r('Please take care of ') + b('the rent'),
    'Please take care of the full rent',
    r('Please take care of ') + b('the full rent'),
  ],
  [
    'words added beside a link are no part of it',
    link('terms') + r(' apply'),
    'Our terms do apply',
    r('Our ') + link('terms') + r(' do apply'),
  ],
  [
    'a field stays',
    r('Pay by ') + DATE + r('.'),
    'It is due on 5 May!',
    r('It is due on ') + DATE + r('!'),
  ],
  [
    'a field’s text is never edited',
    r('Pay by ') + DATE + r(' now'),
    'Send by 6 June now',
    r('Send by ') + DATE + r(' now'),
  ],
  [
    'hidden text, notes and bookmarks stay',
    bookmark(r('Old')) + HIDDEN + r(' words') + NOTE,
    'New text',
    bookmark(r('New')) + HIDDEN + r(' text') + NOTE,
  ],
  ['spaces are exact', r('a  b c'), 'a b  c', r('a b  c')],
  [
    'a space that does not break stays one',
    r('Pay Rs\u00a0500'),
    'Send Rs 500',
    r('Send Rs\u00a0500'),
  ],
  [
    'markup and control characters stay out of the XML',
    r('a'),
    '<b>&\u0000\nc',
    r('&lt;b&gt;&amp; c'),
  ],
])('%s', async (_, before, replacement, after) => {
  const editing = await edit(p(before));
  applySuggestions(editing, [rewriteOf(editing, replacement)]);
  expect(await editing.savedBody()).toBe(p(after));
});

test('tabs and line breaks stay', async () => {
  const editing = await edit(
    p(
      '<w:r><w:t>To</w:t><w:tab/><w:t>Flat 2</w:t><w:br/><w:t>Pune</w:t></w:r>',
    ),
  );
  applySuggestions(editing, [rewriteOf(editing, 'For Flat 2, Pune')]);
  expect(editing.texts).toEqual(['For\tFlat 2,\nPune']);
});

test('Hindi changes by whole words', () => {
  expect(wordEdits('मुझे किताब चाहिए', 'मुझे किताबें चाहिए')).toEqual([
    {from: 5, to: 10, text: 'किताबें'},
  ]);
});

test('any rewrite gives exactly the text that its preview shows', async () => {
  const {file} = await edit(
    p(r('a b') + b('c, d') + HIDDEN + link(' e') + r('  f 😀.')),
  );
  const texts = fc.string({
    unit: fc.constantFrom(...'abcdef  ,.😀कि'),
    minLength: 1,
    maxLength: 30,
  });
  fc.assert(
    fc.property(texts, replacement => {
      const editing = new Editing(file);
      const suggestions = [rewriteOf(editing, replacement)];
      const [{after}] = previewSuggestions(editing.state, suggestions);
      applySuggestions(editing, suggestions);
      expect([after.join(''), ...editing.texts]).toEqual([
        replacement,
        replacement,
      ]);
    }),
  );
});

test('a correction is of whole words, and each listing is of the next place', async () => {
  const editing = await edit(p('statehood teh cat teh dog teh end'));
  applySuggestions(editing, [
    fix('teh', 'the', {accepted: false}),
    fix('teh', 'the'),
  ]);
  expect(editing.texts).toEqual(['statehood teh cat the dog teh end']);
});

test('two corrections of the same words are made once', async () => {
  const editing = await edit(p('Yes he go home'));
  applySuggestions(editing, [
    fix('he go', 'he goes'),
    fix('go', 'goes'),
    fix('Yes', 'Yes,'),
    fix('Yes he', 'Yes, he'),
  ]);
  expect(editing.texts).toEqual(['Yes, he goes home']);
});

test('a locked paragraph is skipped, and the others are still changed', async () => {
  const editing = await edit(
    sdt(p('teh one'), '<w:lock w:val="contentLocked"/>') + p('teh two'),
  );
  const count = applySuggestions(editing, [
    fix('teh', 'the'),
    fix('teh', 'the', {paragraphId: 'p2'}),
  ]);
  expect([count, ...editing.texts]).toEqual([1, 'teh one', 'the two']);
});

test('500 suggestions are one undo step, apart from typing before and after', async () => {
  const editing = await edit(p('teh cat').repeat(500));
  const typed = editing.after('cat').type('s').texts;
  applySuggestions(
    editing,
    typed.map((_, index) => fix('teh', 'the', {paragraphId: `p${index + 1}`})),
  );
  editing.type('!').run('undo');
  expect(editing.texts).toEqual(typed.map(text => text.replace('teh', 'the')));
  expect(editing.run('undo').texts).toEqual(typed);
});

test('the preview shows a tab that a rewrite would have dropped', async () => {
  const editing = await edit(
    p('<w:r><w:t>a b</w:t><w:tab/><w:t>c.</w:t></w:r>'),
  );
  const suggestions = [rewriteOf(editing, 'a.')];
  const [{after}] = previewSuggestions(editing.state, suggestions);
  applySuggestions(editing, suggestions);
  expect([after.join(''), ...editing.texts]).toEqual(['a\t.', 'a\t.']);
});

test('a text file keeps its line ends and indents', async () => {
  const editing = await editFile(
    Buffer.from('\t- teh **cat**  \r\nend\r\n'),
    'Notes.md',
  );
  applySuggestions(editing, [rewriteOf(editing, '\t- the big **cat**  ')]);
  expect(Buffer.from(await editing.save()).toString()).toBe(
    '\t- the big **cat**  \r\nend\r\n',
  );
});
