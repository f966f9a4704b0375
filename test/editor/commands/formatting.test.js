import {p, partsOf, r} from '../../support/docx';
import {edit, editFile} from '../../support/editing';
import {listed, NUMBERING, PNG, style, styled} from '../../support/samples';

const GERMAN = {
  styles:
    style('Normal', '') +
    style('berschrift1', '<w:next w:val="Normal"/><w:rPr><w:b/></w:rPr>', {
      name: 'heading 1',
    }),
  numbering: NUMBERING,
};

test('a heading uses the file’s own style, and Enter after it gives body text', async () => {
  const editing = await edit(p('Title'), GERMAN);
  editing.after('Title').run('heading', {level: 1}).enter().type('Body');
  expect(await editing.savedBody()).toBe(
    p('Title', styled('berschrift1')) + p('Body'),
  );
});

test('a heading style that the file lacks is added after its own', async () => {
  const editing = await edit(p('Title'), GERMAN);
  const parts = await partsOf(await editing.run('heading', {level: 2}).save());
  expect(parts['word/styles.xml']).toContain(
    `${GERMAN.styles}<w:style w:type="paragraph" w:styleId="Heading2">`,
  );
});

test('bold is switched off against a bold style, and switching it on again leaves no trace', async () => {
  const editing = await edit(p('Title', styled('berschrift1')), GERMAN);
  expect(await editing.select('Title').run('bold').savedBody()).toContain(
    '<w:b w:val="0"/>',
  );
  expect(await editing.run('bold').save()).toBe(editing.file.bytes);
});

test('formats go in schema order', async () => {
  const editing = await edit(
    p(r('Text', '<w:rFonts w:ascii="Arial"/><w:lang w:val="hi-IN"/>')),
  );
  editing
    .select('Text')
    .run('underline')
    .run('format', {key: 'color', value: 'FF0000'});
  expect(await editing.savedBody()).toContain(
    '<w:rFonts w:ascii="Arial"/><w:color w:val="FF0000"/><w:u w:val="single"/><w:lang',
  );
});

test('Clear formatting keeps the language and the list', async () => {
  const editing = await edit(
    p(
      r('Text', '<w:b/><w:lang w:val="hi-IN"/>'),
      `${listed(1)}<w:jc w:val="center"/>`,
    ),
    GERMAN,
  );
  expect(await editing.select('Text').run('clearFormatting').savedBody()).toBe(
    p(r('Text', '<w:lang w:val="hi-IN"/>'), listed(1)),
  );
});

test('a list carries on from its neighbour, and bullets are the file’s own', async () => {
  const editing = await edit(p('One', listed(1)) + p('Two') + p('Dot'), GERMAN);
  editing
    .after('Two')
    .run('list', {kind: 'decimal'})
    .after('Dot')
    .run('list', {kind: 'bullet'});
  expect(await editing.savedBody()).toBe(
    p('One', listed(1)) + p('Two', listed(1)) + p('Dot', listed(2)),
  );
});

test('a file’s first list brings its numbering part', async () => {
  const editing = await edit(p('One'));
  const {file, paragraphs} = await editFile(
    await editing.run('list', {kind: 'decimal'}).save(),
  );
  expect(file.styles.listItem(paragraphs[0].attrs).kind).toBe('decimal');
});

test('Enter on an empty item goes up a level, and then ends the list', async () => {
  const editing = await edit(p('Inner', listed(1, 1)), GERMAN);
  expect(await editing.after('Inner').enter().enter().savedBody()).toContain(
    p('', listed(1)),
  );
  expect(await editing.enter().savedBody()).toBe(
    p('Inner', listed(1, 1)) + p(),
  );
});

test('a link gains a relationship, and removing it gives the original back', async () => {
  const editing = await edit(p('See the site'));
  editing
    .select('site')
    .run('setLink', {href: 'https://example.com/?a&b', text: 'site'});
  expect(
    (await partsOf(await editing.save()))['word/_rels/document.xml.rels'],
  ).toContain('Target="https://example.com/?a&amp;b" TargetMode="External"');
  expect(await editing.run('removeLink').save()).toBe(editing.file.bytes);
});

test('a picture is stored once however often it is used, and is no wider than the text', async () => {
  const editing = await edit(p());
  const picture = {
    dataUrl: `data:image/png;base64,${PNG}`,
    width: 902,
    height: 100,
  };
  const saved = await editing
    .run('insertPicture', picture)
    .run('insertPicture', picture)
    .save();
  expect(
    Object.values(await partsOf(saved)).filter(part => part === PNG),
  ).toHaveLength(1);
  expect((await editFile(saved)).paragraphs[0].lastChild.attrs).toMatchObject({
    width: 451,
    height: 50,
  });
});

test('Clear formatting leaves a symbol its font', async () => {
  const font = '<w:rFonts w:ascii="Wingdings"/>';
  const editing = await edit(p(r('ü', `${font}<w:b/>`)));
  expect(await editing.selectAll().run('clearFormatting').savedBody()).toBe(
    p(r('ü', font)),
  );
});

test('an italic character style is upright in an italic paragraph style', async () => {
  const italic = '<w:rPr><w:i/></w:rPr>';
  const {file} = await edit(p(), {
    styles:
      style('Quote', italic) + style('Emphasis', italic, {type: 'character'}),
  });
  const isItalic = (...props) => file.styles.runFormat(...props).italic;
  const emphasis = '<w:rStyle w:val="Emphasis"/>';
  expect([
    isItalic('', emphasis),
    isItalic(styled('Quote'), emphasis),
    isItalic(styled('Quote'), `${emphasis}<w:i/>`),
  ]).toEqual([true, false, true]);
});

test('history has no limit, so any number of edits can be undone', async () => {
  const editing = await edit(p('Text'));
  for (let count = 0; count < 300; count++) {
    editing.run('lineBreak');
  }
  expect(await editing.undoAll().save()).toBe(editing.file.bytes);
});
