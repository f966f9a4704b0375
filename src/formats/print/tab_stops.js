import {pointsOf} from '../docx/units';
import {parseXml} from '../xml/parse_xml';
import {childValue} from '../xml/query';

const USUAL_INTERVAL = 36;

const ALIGNMENTS = new Map([
  ['center', 'center'],
  ['right', 'end'],
  ['end', 'end'],
  ['decimal', 'decimal'],
]);

const LEADERS = new Map([
  ['dot', '.'],
  ['hyphen', '-'],
  ['underscore', '_'],
  ['heavy', '_'],
  ['middleDot', '·'],
]);

const stopOf = (kind, leader) => ({
  align: ALIGNMENTS.get(kind) ?? 'start',
  leader: LEADERS.get(leader),
});

/** How far apart the stops are that follow a paragraph's own, in points. */
export const tabIntervalOf = settings =>
  Math.abs(pointsOf(childValue(settings, 'w:defaultTabStop'))) ||
  USUAL_INTERVAL;

/** The stops in resolved paragraph properties, as `{at, align, leader}` from first to last. */
export function tabStopsOf(properties) {
  const stops = new Map();
  for (const {attrs} of properties['w:tabs']?.children ?? []) {
    const at = pointsOf(attrs['w:pos']);
    if (attrs['w:val'] === 'clear') {
      stops.delete(at);
    } else if (attrs['w:val'] !== 'bar') {
      stops.set(at, {at, ...stopOf(attrs['w:val'], attrs['w:leader'])});
    }
  }
  return [...stops.values()].sort((one, other) => one.at - other.at);
}

/** The `{align, leader}` of a w:ptab, which goes to the middle or the end whatever the stops. */
export function ownStopOf({attrs: {xml}}) {
  const {attrs} = xml.startsWith('<w:ptab') ? parseXml(xml) : {};
  return attrs && stopOf(attrs['w:alignment'], attrs['w:leader']);
}
