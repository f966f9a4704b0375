import isEqual from 'lodash-es/isEqual';
import {pointsOf} from '../docx/units';
import {css, pt} from '../layout/css';
import {html} from '../layout/html';
import {anchorHtml} from './drawing/drawing_html';
import {framePlacement} from './drawing/placement';

const PLACING = ['w:x', 'w:y', 'w:xAlign', 'w:yAlign', 'w:w', 'w:dropCap'];

function frameOf(block, {layout, isInTable}) {
  // In a table, it is the old way to float the whole table, which prints in line.
  const attrs =
    !isInTable &&
    block.isTextblock &&
    layout.shared(block.attrs).properties['w:framePr']?.attrs;
  return attrs && PLACING.some(name => name in attrs) ? attrs : null;
}

/** Groups blocks as `{frame, members}`. Neighbours with the same w:framePr share one frame. */
export function framesIn(blocks, context) {
  const groups = [];
  for (const block of blocks) {
    const frame = frameOf(block, context);
    if (!isEqual(frame, groups.at(-1)?.frame)) {
      groups.push({frame, members: []});
    }
    groups.at(-1).members.push(block);
  }
  return groups;
}

export function frameHtml(frame, content) {
  const [width, height] = [pointsOf(frame['w:w']), pointsOf(frame['w:h'])];
  const style = css({width: width > 0 && pt(width), 'min-height': pt(height)});
  return anchorHtml(
    framePlacement(frame),
    html('div', {class: 'frame', style}, content),
  );
}
