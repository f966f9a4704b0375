import JSZip from 'jszip';
import {COMMON, TRANSITIONAL} from '../../src/formats/xml/namespaces';

const WORD_TYPE =
  'application/vnd.openxmlformats-officedocument.wordprocessingml';

export const NAMESPACES = Object.entries({...TRANSITIONAL, ...COMMON})
  .map(([prefix, uri]) => `xmlns:${prefix}="${uri}"`)
  .join(' ');

const within = (name, xml) => (xml ? `<${name}>${xml}</${name}>` : '');
const isText = content => content && !content.startsWith('<');

export const r = (text, props) =>
  `<w:r>${within('w:rPr', props)}<w:t xml:space="preserve">${text}</w:t></w:r>`;

/** `content` is plain text, or XML. */
export const p = (content = '', props) =>
  `<w:p>${within('w:pPr', props)}${isText(content) ? r(content) : content}</w:p>`;

export const tc = (content, props) =>
  `<w:tc>${within('w:tcPr', props)}${content.startsWith('<') ? content : p(content)}</w:tc>`;

export const tr = (cells, props) =>
  `<w:tr>${within('w:trPr', props)}${cells.map(cell => (cell.startsWith('<') ? cell : tc(cell))).join('')}</w:tr>`;

export const tbl = (rows, {columns = 2, props = '', width = 2000} = {}) =>
  `<w:tbl><w:tblPr>${props}</w:tblPr><w:tblGrid>${`<w:gridCol w:w="${width}"/>`.repeat(columns)}</w:tblGrid>${rows.join('')}</w:tbl>`;

export const sdt = (content, props = '') =>
  `<w:sdt><w:sdtPr>${props}</w:sdtPr><w:sdtContent>${content}</w:sdtContent></w:sdt>`;

export const fieldMark = type =>
  `<w:r><w:fldChar w:fldCharType="${type}"/></w:r>`;

export const fieldStart = instruction =>
  `${fieldMark('begin')}<w:r><w:instrText>${instruction}</w:instrText></w:r>${fieldMark('separate')}`;

export const field = (instruction, result) =>
  fieldStart(instruction) + r(result) + fieldMark('end');

export const bookmark = (content, id = 1) =>
  `<w:bookmarkStart w:id="${id}" w:name="mark${id}"/>${content}<w:bookmarkEnd w:id="${id}"/>`;

const ROOTS = {header: 'hdr', footer: 'ftr'};

const relationship = (id, kind, target) =>
  `<Relationship Id="${id}" Type="${TRANSITIONAL.r}/${kind}" Target="${target}"${target.includes(':') ? ' TargetMode="External"' : ''}/>`;

const relationshipsXml = entries =>
  `<Relationships xmlns="${COMMON.rel}">${entries.map(entry => relationship(...entry)).join('')}</Relationships>`;

/**
 * A .docx around a body. Any other key, such as `styles`, `footnotes` or `header`, is the
 * content of that part, whose relationship id is the key. `related` lists more
 * relationships as `[id, kind, target]`, and `files` adds or replaces zip entries.
 */
export function docx(body, {related = [], files = {}, ...parts} = {}) {
  const kinds = Object.keys(parts);
  const overrides = [
    ['document', 'document.main'],
    ...kinds.map(kind => [kind, kind]),
  ]
    .map(
      ([name, type]) =>
        `<Override PartName="/word/${name}.xml" ContentType="${WORD_TYPE}.${type}+xml"/>`,
    )
    .join('');
  const wordXml = (root, xml) => `<w:${root} ${NAMESPACES}>${xml}</w:${root}>`;
  const entries = {
    '[Content_Types].xml': `<Types xmlns="${COMMON.ct}"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Default Extension="xml" ContentType="application/xml"/><Default Extension="png" ContentType="image/png"/>${overrides}</Types>`,
    '_rels/.rels': relationshipsXml([
      ['main', 'officeDocument', 'word/document.xml'],
    ]),
    'word/_rels/document.xml.rels': relationshipsXml([
      ...kinds.map(kind => [kind, kind, `${kind}.xml`]),
      ...related,
    ]),
    'word/document.xml': wordXml('document', `<w:body>${body}</w:body>`),
    ...Object.fromEntries(
      kinds.map(kind => [
        `word/${kind}.xml`,
        wordXml(ROOTS[kind] ?? kind, parts[kind]),
      ]),
    ),
    ...files,
  };
  const zip = new JSZip();
  for (const [name, content] of Object.entries(entries)) {
    zip.file(name, content, {createFolders: false, date: new Date(2027, 0, 1)});
  }
  return zip.generateAsync({type: 'uint8array', compression: 'DEFLATE'});
}

/** Every part of a zip, by name: XML as text, and anything else as base64. */
export async function partsOf(bytes) {
  const {files} = await JSZip.loadAsync(bytes);
  const read = async ([name, entry]) => [
    name,
    await entry.async(/\.(xml|rels)$/.test(name) ? 'string' : 'base64'),
  ];
  return Object.fromEntries(await Promise.all(Object.entries(files).map(read)));
}

export const bodyOf = async bytes =>
  /<w:body>(.*)<\/w:body>/s.exec(
    (await partsOf(bytes))['word/document.xml'],
  )[1];
