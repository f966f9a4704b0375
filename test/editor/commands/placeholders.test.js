import {p, r, sdt} from '../../support/docx';
import {edit} from '../../support/editing';

const placeholder = content => sdt(content, '<w:showingPlcHdr/>');

test('typing replaces a control’s placeholder', async () => {
  const editing = await edit(
    placeholder(p(r('Your name', '<w:rStyle w:val="PlaceholderText"/>'))),
  );
  expect(await editing.after('Your').type('A').type('B').savedBody()).toBe(
    sdt(p('AB')),
  );
});

test('a placeholder of several paragraphs goes whole, and the next one stays', async () => {
  const editing = await edit(
    placeholder(p('Street') + p('Town') + p('Code')) + placeholder(p('Phone')),
  );
  expect(await editing.after('To').type('Pune').savedBody()).toBe(
    sdt(p('Pune')) + placeholder(p('Phone')),
  );
});

test('Backspace in a placeholder clears it', async () => {
  const editing = await edit(placeholder(p('Your name')));
  expect(await editing.after('name').backspace().savedBody()).toBe(sdt(p()));
});

test('text never becomes part of a placeholder, for the next key to replace', async () => {
  const editing = await edit(placeholder(p('Your name')) + p('Dear Sir'));
  expect(editing.before('Dear').backspace().type('A').texts).toEqual([
    'A',
    'Dear Sir',
  ]);
  expect(editing.undoAll().select('name', 'Dear').type('A').texts).toEqual([
    'A Sir',
  ]);
});
