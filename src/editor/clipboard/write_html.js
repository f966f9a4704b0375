import {runPropsOf} from '../../formats/document/runs';
import {marks} from '../../formats/document/schema';
import {visibleText} from '../../formats/document/visible_text';
import {slotsOf} from '../../formats/docx/table_grid';
import {css} from '../../formats/layout/css';
import {html} from '../../formats/layout/html';
import {escapeText} from '../../formats/xml/write_xml';

function inlineHtml(node, paragraph, styles) {
  const {bold, italic, underline, color} = styles.runFormat(
    paragraph.attrs.props,
    runPropsOf(node.marks),
  );
  const href = marks.link.isInSet(node.marks)?.attrs.href;
  const style = css({
    'font-weight': bold && 'bold',
    'font-style': italic && 'italic',
    'text-decoration': underline && 'underline',
    color: /^\w{6}$/.test(color) && `#${color}`,
  });
  return html(
    href ? 'a' : 'span',
    {href, style},
    escapeText(visibleText(node)).replaceAll('\n', '<br>'),
  );
}

function blockHtml(block, styles) {
  if (!block.isTextblock) {
    const cellHtml = ({cell, from, to}) =>
      html('td', {colspan: to - from}, writeHtml(cell.children, styles));
    return html(
      'table',
      {border: 1},
      block.children
        .map(row => html('tr', {}, slotsOf(row).map(cellHtml).join('')))
        .join(''),
    );
  }
  const content =
    block.children.map(node => inlineHtml(node, block, styles)).join('') ||
    '<br>';
  const level = Math.min(styles.headingLevel(block.attrs.props), 6);
  const kind = !level && styles.listItem(block.attrs)?.kind;
  return kind
    ? html(kind === 'bullet' ? 'ul' : 'ol', {}, html('li', {}, content))
    : html(level ? `h${level}` : 'p', {}, content);
}

/** Blocks as the plain HTML that other apps understand. */
export function writeHtml(blocks, styles) {
  return blocks
    .map(block => blockHtml(block, styles))
    .join('')
    .replace(/<\/([ou]l)><\1>/g, '');
}
