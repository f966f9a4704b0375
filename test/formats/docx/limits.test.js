import {deflateRawSync} from 'node:zlib';
import JSZip from 'jszip';
import {openDocx} from '../../../src/formats/docx/open_docx';
import {MB} from '../../../src/formats/limits';
import {docx, NAMESPACES, p} from '../../support/docx';
import {edit} from '../../support/editing';

const MAIN = 'word/document.xml';

/** A .docx in which each of `names` holds `deflated`, and claims to unpack to `claimed` bytes. */
async function claiming(claimed, deflated, names = [MAIN]) {
  const zip = await JSZip.loadAsync(await docx(p('Hello')));
  names.forEach(name => zip.file(name, deflated));
  const bytes = await zip.generateAsync({type: 'nodebuffer'});
  for (const name of names) {
    const entry = bytes.lastIndexOf(name) - 46;
    bytes.writeUInt16LE(8, entry + 10);
    bytes.writeUInt32LE(claimed, entry + 24);
  }
  return bytes;
}

const spaces = size => deflateRawSync(Buffer.alloc(size, ' '));

test.each([101 * MB, 3000 * MB])(
  'a part that claims %d bytes is refused',
  async size => {
    await expect(openDocx(await claiming(size, spaces(9)))).rejects.toThrow(
      '100 MB',
    );
  },
);

test('a part over 100 MB is refused though it claims to be small', async () => {
  await expect(openDocx(await claiming(900, spaces(101 * MB)))).rejects.toThrow(
    '100 MB',
  );
});

test('a small part whose size is wrong is damage', async () => {
  await expect(openDocx(await claiming(900, spaces(901)))).rejects.toThrow(
    'damaged',
  );
});

test('parts that are each within the limit have a limit together', async () => {
  const headers = [1, 2, 3, 4, 5, 6].map(number => `word/header${number}.xml`);
  await expect(
    openDocx(await claiming(99 * MB, spaces(9), headers)),
  ).rejects.toThrow('500 MB');
});

test('over 10,000 parts are refused though the zip claims a few', async () => {
  const bytes = Buffer.from(await docx(p('Hello')));
  const end = bytes.subarray(-22);
  const lastEntry = bytes.subarray(bytes.lastIndexOf(MAIN) - 46, -22);
  const more = Buffer.concat(Array(10000).fill(lastEntry));
  end.writeUInt32LE(end.readUInt32LE(12) + more.length, 12);
  await expect(
    openDocx(Buffer.concat([bytes.subarray(0, -22), more, end])),
  ).rejects.toThrow('10,000');
});

test('elements may nest 256 deep, and no deeper', async () => {
  const nested = depth =>
    docx('<w:x>'.repeat(depth - 2) + '</w:x>'.repeat(depth - 2));
  expect((await openDocx(await nested(256))).format).toBe('docx');
  await expect(openDocx(await nested(257))).rejects.toThrow('256');
});

test('a DOCTYPE is refused', async () => {
  const xml = `<!DOCTYPE d [<!ENTITY a "b">]><w:document ${NAMESPACES}><w:body>${p('&a;')}</w:body></w:document>`;
  await expect(
    openDocx(await docx('', {files: {[MAIN]: xml}})),
  ).rejects.toThrow('DOCTYPE');
});

test('a save that would not parse gives no bytes', async () => {
  const editing = await edit(p('Hello'));
  editing.dispatch(
    editing.state.tr.setNodeAttribute(1, 'attributes', ' a="<"'),
  );
  await expect(editing.save()).rejects.toThrow('disallowed character');
});
