import {isChip, shownContent} from '../../formats/document/chips';
import {runPropsOf} from '../../formats/document/runs';
import {visibleText} from '../../formats/document/visible_text';
import {isOn} from '../../formats/xml/query';

/** Line breaks as spaces, character for character, since a paragraph travels as one line. */
export const oneLine = text => text.replace(/[\n\r\v\f\u2028\u2029]/g, ' ');

/** Like `visibleText`, but it knows of text that only a style hides. */
function shownText(node, isHidden) {
  const text = isHidden(node) ? '' : visibleText(node);
  if (text && isChip(node)) {
    return shownContent(node)
      .content.map(child => shownText(child, isHidden))
      .join('');
  }
  return node.isBlock ? `${text} ` : text;
}

/**
 * A paragraph as the assistant reads it. Each of `pieces` is a child that shows,
 * with its place in `text` (`start`, `end`) and in the paragraph (`offset`).
 */
export function readable(paragraph, {styles}) {
  const {id, props, lock, placeholder} = paragraph.attrs;
  const isHidden = node =>
    isOn(styles.run(props, runPropsOf(node.marks))['w:vanish']);
  const pieces = [];
  let text = '';
  paragraph.forEach((node, offset) => {
    const start = text.length;
    text += oneLine(shownText(node, isHidden));
    if (text.length > start) {
      pieces.push({node, offset, start, end: text.length});
    }
  });
  const isEditable =
    !lock && placeholder === null && pieces.some(({node}) => node.text?.trim());
  return {id, text, pieces, isEditable};
}
