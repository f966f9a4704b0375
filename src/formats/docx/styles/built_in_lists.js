import {tag, valueTag} from '../../xml/write_xml';

const LEVELS = [0, 1, 2, 3, 4, 5, 6, 7, 8];
const BULLETS = ['•', '◦', '▪'];
const NUMBERS = ['decimal', 'lowerLetter', 'lowerRoman'];

const levelXml = (level, format, text) =>
  tag(
    'w:lvl',
    {'w:ilvl': level},
    valueTag('w:start', 1) +
      valueTag('w:numFmt', format) +
      valueTag('w:lvlText', text) +
      tag(
        'w:pPr',
        {},
        tag('w:ind', {'w:left': 720 * (level + 1), 'w:hanging': 360}),
      ),
  );

/** The w:lvl elements of a list that is new to a file, by a paragraph's `newList`. */
export const BUILT_IN_LISTS = {
  bullet: LEVELS.map(level =>
    levelXml(level, 'bullet', BULLETS[level % 3]),
  ).join(''),
  decimal: LEVELS.map(level =>
    levelXml(level, NUMBERS[level % 3], `%${level + 1}.`),
  ).join(''),
};
