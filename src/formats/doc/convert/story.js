import sortedIndexBy from 'lodash-es/sortedIndexBy';
import {tag, valueTag} from '../../xml/write_xml';
import {blocksXml, placeInTable} from './blocks';
import {InlineWriter} from './inlines';
import {around} from './properties';
import {sectionXml} from './section';

/** Links lead to bookmarks, so each is kept at the start of its paragraph. */
function bookmarksXml({bookmarks}, start, end) {
  const indexAt = at => sortedIndexBy(bookmarks, {start: at}, 'start');
  return bookmarks
    .slice(indexAt(start), indexAt(end))
    .map(
      ({id, name}) =>
        tag('w:bookmarkStart', {'w:id': id, 'w:name': name}) +
        tag('w:bookmarkEnd', {'w:id': id}),
    )
    .join('');
}

/** Each paragraph's `start`, and the position of its `mark` ([MS-DOC] 2.4.2). */
function paragraphRanges({text, sectionBreaks}, story) {
  const end = Math.min(story.end, text.length);
  const ranges = [];
  let {start} = story;
  for (let at = start; at < end; at++) {
    const endsSection = text[at] === '\f' && sectionBreaks.has(at);
    if (text[at] === '\r' || text[at] === '\x07' || endsSection) {
      ranges.push({start, end: at, mark: at});
      start = at + 1;
    }
  }
  return start < end ? [...ranges, {start, end, mark: end - 1}] : ranges;
}

/** A text box's words follow the paragraph that held it. Without its fill, white would not show. */
const textBoxXml = (box, context) =>
  storyXml(box, context).replaceAll(
    valueTag('w:color', 'FFFFFF'),
    valueTag('w:color', 'auto'),
  );

function convertParagraph({start, end, mark}, inlines, context) {
  const {doc, styles, revisions} = context;
  const {sprms} = doc.paragraphAt(mark);
  const style = styles.styleIn(sprms, 'paragraph');
  const markSprms = doc.runAt(mark).sprms;
  const markProps =
    revisions.around(markSprms) + styles.runProps(markSprms, style);
  const section = doc.sectionBreaks.get(mark);
  const props =
    styles.paragraphProps(sprms) +
    around('w:rPr', markProps) +
    (section ? sectionXml(section) : '');
  const runs = inlines.xml(start, end, style);
  const content = bookmarksXml(doc, start, mark + 1) + runs;
  const boxes = inlines.textBoxes
    .splice(0)
    .map(box => textBoxXml(box, context));
  return {
    xml: tag('w:p', {}, around('w:pPr', props) + content) + boxes.join(''),
    isEmpty: start === end,
    sprms,
    ...placeInTable(sprms, doc.text[mark]),
  };
}

/** The blocks of the body, a note or a text box, which lies from `start` to `end`. */
export function storyXml(story, context) {
  const inlines = new InlineWriter(context);
  const paragraphs = paragraphRanges(context.doc, story).map(range =>
    convertParagraph(range, inlines, context),
  );
  const endsInParagraph = paragraphs.at(-1)?.depth === 0;
  return blocksXml(paragraphs) + (endsInParagraph ? '' : '<w:p/>');
}
