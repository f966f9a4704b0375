import {tag, valueTag} from '../../xml/write_xml';

function heading(level, points, spaceBefore) {
  const id = `Heading${level}`;
  const paragraph =
    '<w:keepNext/><w:keepLines/>' +
    tag('w:spacing', {'w:before': spaceBefore, 'w:after': 80}) +
    valueTag('w:outlineLvl', level - 1);
  const run =
    '<w:b/><w:bCs/>' +
    valueTag('w:sz', points * 2) +
    valueTag('w:szCs', points * 2);
  const xml = bodyStyle =>
    tag(
      'w:style',
      {'w:type': 'paragraph', 'w:styleId': id},
      valueTag('w:name', `heading ${level}`) +
        (bodyStyle
          ? valueTag('w:basedOn', bodyStyle) + valueTag('w:next', bodyStyle)
          : '') +
        `${valueTag('w:uiPriority', 9)}<w:qFormat/>` +
        tag('w:pPr', {}, paragraph) +
        tag('w:rPr', {}, run),
    );
  return [id, xml];
}

/**
 * Styles that a file gains when an edit first uses them, by id. Each is a function
 * of the id of the file's body style.
 */
export const BUILT_IN_STYLES = new Map([
  heading(1, 18, 360),
  heading(2, 14, 240),
  heading(3, 12, 200),
]);
