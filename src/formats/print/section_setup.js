import clamp from 'lodash-es/clamp';
import sum from 'lodash-es/sum';
import {pointsOf} from '../docx/units';
import {child, childrenNamed, childValue, isOn, isTrue} from '../xml/query';
import {PAPERS} from './paper';

const USUAL_MARGIN = '2cm';
const USUAL_GAP = '0.5in';
const MOST_FOR_MARGINS = 0.8;
const MOST_COLUMNS = 12;
const MOST_STRETCH = 1.5;
const MOST_SCALING = 3;
const LIKE_WIDTH = 0.1;

const attrsOf = (section, name) => child(section, name)?.attrs ?? {};

/** Two opposite margins, narrowed if they would leave no room on this paper. */
function fitted(margins, length) {
  const scale = Math.min(1, (MOST_FOR_MARGINS * length) / sum(margins));
  return margins.map(margin => margin * scale);
}

/** Each column's `{offset, width}` within the text's width, in reading order. */
function columnsOf(section, textWidth) {
  const attrs = attrsOf(section, 'w:cols');
  const count = clamp(Math.trunc(attrs['w:num']) || 1, 1, MOST_COLUMNS);
  const gap = clamp(
    pointsOf(attrs['w:space'] ?? USUAL_GAP),
    0,
    textWidth / count / 2,
  );
  const given = childrenNamed(child(section, 'w:cols'), 'w:col').map(column =>
    ['w:w', 'w:space'].map(name => pointsOf(column.attrs[name])),
  );
  const isUneven =
    !isTrue(attrs['w:equalWidth']) &&
    given.length === count &&
    given.every(([width]) => width > 0);
  const even = [(textWidth + gap) / count - gap, gap];
  const lengths = (isUneven ? given : Array(count).fill(even))
    .flat()
    .slice(0, -1);
  const scale = textWidth / sum(lengths);
  return Array.from({length: count}, (_, index) => {
    const width = lengths[2 * index] * scale;
    const before = sum(lengths.slice(0, 2 * index)) * scale;
    const isRightToLeft = isOn(child(section, 'w:bidi'));
    return {width, offset: isRightToLeft ? textWidth - before - width : before};
  });
}

/** The `paper` turned the file's way, and the `scale` that fits a page such as A3 or A5 to it. */
function paperFor(ownWidth, ownHeight, pageSize) {
  const sides = PAPERS[pageSize];
  const [width, height] = ownWidth > ownHeight ? [...sides].reverse() : sides;
  const ratio = ownWidth > 0 ? width / ownWidth : 1;
  const isAlike = Math.abs(ratio - 1) < LIKE_WIDTH;
  return {
    paper: {width, height},
    scale: isAlike ? 1 : clamp(ratio, 1 / MOST_SCALING, MOST_SCALING),
  };
}

function geometryOf(section, pageSize) {
  const size = attrsOf(section, 'w:pgSz');
  const [ownWidth, ownHeight] = [pointsOf(size['w:w']), pointsOf(size['w:h'])];
  const {paper, scale} = paperFor(ownWidth, ownHeight, pageSize);
  const [width, height] = [paper.width / scale, paper.height / scale];
  const margins = attrsOf(section, 'w:pgMar');
  const margin = (side, usual = USUAL_MARGIN) =>
    Math.abs(pointsOf(margins[`w:${side}`] ?? usual));
  const sides = [margin('left') + margin('gutter', '0'), margin('right')];
  const [left, right] = fitted(sides, width);
  const [top, bottom] = fitted([margin('top'), margin('bottom')], height);
  const textWidth = width - left - right;
  const ownTextWidth = ownWidth - sum(sides);
  return {
    paper,
    scale,
    width,
    height,
    margins: {top, right, bottom, left},
    headerGap: margin('header', USUAL_GAP),
    footerGap: margin('footer', USUAL_GAP),
    // Word's way to say that a tall header must not push the text down.
    isTopFixed: pointsOf(margins['w:top']) < 0,
    columns: columnsOf(section, textWidth),
    stretch:
      ownTextWidth > 0 ? Math.min(textWidth / ownTextWidth, MOST_STRETCH) : 1,
    extraHeight: ownHeight > 0 ? height - ownHeight : 0,
  };
}

/**
 * How a w:sectPr lays its pages out on 'A4' or 'Letter', in points. The file may be made for
 * other paper: its text is then `stretch` times as wide here, and its page `extraHeight` taller.
 */
export function sectionSetup(section, pageSize) {
  const numbering = attrsOf(section, 'w:pgNumType');
  const grid = attrsOf(section, 'w:docGrid');
  return {
    ...geometryOf(section, pageSize),
    start: childValue(section, 'w:type') ?? 'nextPage',
    firstNumber: /^\d+$/.test(numbering['w:start'])
      ? Number(numbering['w:start'])
      : null,
    numberFormat: numbering['w:fmt'],
    linePitch: /^lines/.test(grid['w:type'])
      ? pointsOf(grid['w:linePitch'])
      : 0,
    verticalAlign: childValue(section, 'w:vAlign'),
  };
}
