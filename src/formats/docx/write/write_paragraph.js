import {isSectionBreak} from '../../document/chips';
import {marks} from '../../document/schema';
import {attributesXml, escapeText, tag} from '../../xml/write_xml';
import {changeProps} from '../props';
import {writePicture} from './write_picture';

const fromSource = (node, {source}) => source.slice(...node.attrs.sourceXmlRef);

const WRITERS = {
  text: ({text}) => tag('w:t', {'xml:space': 'preserve'}, escapeText(text)),
  picture: writePicture,
  chip: fromSource,
  marker: fromSource,
};

const writeInline = (node, file) =>
  WRITERS[node.type.name]?.(node, file) ?? node.attrs.xml;

/** Splits a list wherever the mark that `markOf` picks changes. */
function stretches(content, markOf) {
  const found = [];
  for (const node of content) {
    const mark = markOf(node);
    const last = found.at(-1);
    if (
      last &&
      (last.mark === mark || (last.mark && mark && last.mark.eq(mark)))
    ) {
      last.content.push(node);
    } else {
      found.push({mark, content: [node]});
    }
  }
  return found;
}

const PLAIN_RUN = marks.run.create();

const runOf = node =>
  node.attrs.inRun === false
    ? null
    : (marks.run.isInSet(node.marks) ?? PLAIN_RUN);

function writeRun({mark, content}, file) {
  const xml = content.map(node => writeInline(node, file)).join('');
  if (!mark) {
    return xml;
  }
  const {attributes, props} = mark.attrs;
  return `<w:r${attributes}>${props && tag('w:rPr', {}, props)}${xml}</w:r>`;
}

function newLinkTags({href, anchor}, {additions, namespaces}) {
  const target = href && {
    'xmlns:r': namespaces.r,
    'r:id': additions.linkTo(href),
  };
  return {
    open: `<w:hyperlink${attributesXml({...target, 'w:anchor': anchor})}>`,
    close: '</w:hyperlink>',
  };
}

const sourceOrder = mark => mark.attrs.tags?.start ?? Number.MAX_SAFE_INTEGER;

/** The links and other elements around a node, the outermost first. */
const enclosuresOf = node =>
  node.marks
    .filter(mark => mark.type !== marks.run)
    .sort((a, b) => sourceOrder(a) - sourceOrder(b));

function writeContent(inlines, file, depth = 0) {
  return stretches(inlines, node => enclosuresOf(node)[depth])
    .flatMap(({mark, content}) => {
      if (!mark) {
        return stretches(content, runOf).map(run => writeRun(run, file));
      }
      const {open, close} = mark.attrs.tags ?? newLinkTags(mark.attrs, file);
      return open + writeContent(content, file, depth + 1) + close;
    })
    .join('');
}

export function writeParagraph(paragraph, file, isNew) {
  file.additions.noteParagraph(paragraph);
  const section = paragraph.children.find(isSectionBreak);
  const props = section
    ? changeProps('w:pPr', paragraph.attrs.props, {
        'w:sectPr': fromSource(section, file),
      })
    : paragraph.attrs.props;
  const content = paragraph.children.filter(node => node !== section);
  // No two paragraphs may share Word's own id.
  const attributes = isNew
    ? paragraph.attrs.attributes.replace(/ w14:(paraId|textId)="\w*"/g, '')
    : paragraph.attrs.attributes;
  return `<w:p${attributes}>${props && tag('w:pPr', {}, props)}${writeContent(content, file)}</w:p>`;
}
