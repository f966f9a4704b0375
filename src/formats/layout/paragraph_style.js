import {pointsOf} from '../docx/units';
import {isTrue, valueOf} from '../xml/query';
import {border, sideOf, SIDES} from './borders';
import {shading} from './colors';
import {pt} from './css';

const AUTO_SPACING = 14;
const SINGLE_SPACING = 12;

const ALIGNMENTS = new Map([
  ['center', 'center'],
  ['right', 'end'],
  ['end', 'end'],
  ['both', 'justify'],
  ['distribute', 'justify'],
]);

/** 'start', 'center', 'end' or 'justify'. */
export const alignmentOf = paragraph =>
  ALIGNMENTS.get(valueOf(paragraph['w:jc'])) ?? 'start';

function spacing(attrs = {}) {
  const space = side =>
    isTrue(attrs[`w:${side}Autospacing`])
      ? AUTO_SPACING
      : pointsOf(attrs[`w:${side}`]);
  const line = Math.abs(pointsOf(attrs['w:line']));
  const rule = attrs['w:lineRule'] ?? 'auto';
  return {
    '--before': space('before'),
    '--after': space('after'),
    '--lines':
      line > 0 && rule === 'auto'
        ? line / SINGLE_SPACING
        : Number(!line || rule !== 'exact'),
    '--least-line': rule === 'auto' ? 0 : line,
  };
}

function indents(attrs = {}) {
  const first = pointsOf(attrs['w:firstLine']) - pointsOf(attrs['w:hanging']);
  return {
    '--start': pointsOf(attrs['w:start'] ?? attrs['w:left']),
    '--end': pointsOf(attrs['w:end'] ?? attrs['w:right']),
    '--first': Math.max(first, 0),
    '--hanging': Math.max(-first, 0),
  };
}

const borders = (element, theme) =>
  Object.fromEntries(
    Object.entries(SIDES).flatMap(([side, cssSide]) => {
      const line = border(sideOf(element, side), theme);
      const gap =
        line &&
        side === cssSide &&
        pt(Number(sideOf(element, side).attrs['w:space']) || 1);
      return [
        [`border-${cssSide}`, line],
        [`padding-${cssSide}`, gap],
      ];
    }),
  );

/**
 * CSS declarations for resolved paragraph properties. Spaces and indents are bare numbers
 * of points, since a page and a phone's screen each make their own use of them.
 */
export const paragraphStyle = (paragraph, theme) => ({
  ...spacing(paragraph['w:spacing']?.attrs),
  ...indents(paragraph['w:ind']?.attrs),
  'text-align': alignmentOf(paragraph),
  ...borders(paragraph['w:pBdr'], theme),
  ...shading(paragraph['w:shd'], theme),
});
