import {tag, valueTag} from '../../xml/write_xml';
import {paragraphProperties} from './paragraph_properties';
import {around, propertiesXml, sortedXml} from './properties';
import {runProperties} from './run_properties';
import {reference} from './styles';

/** Number formats, in the order of [MS-OSHARED] 2.2.1.3. */
const FORMATS = {
  ...`decimal upperRoman lowerRoman upperLetter lowerLetter ordinal cardinalText
    ordinalText hex chicago ideographDigital japaneseCounting aiueo iroha
    decimalFullWidth decimalHalfWidth japaneseLegal japaneseDigitalTenThousand
    decimalEnclosedCircle decimalFullWidth2 aiueoFullWidth irohaFullWidth
    decimalZero bullet ganada chosung decimalEnclosedFullstop decimalEnclosedParen
    decimalEnclosedCircleChinese ideographEnclosedCircle ideographTraditional
    ideographZodiac ideographZodiacTraditional taiwaneseCounting
    ideographLegalTraditional taiwaneseCountingThousand taiwaneseDigital
    chineseCounting chineseLegalSimplified chineseCountingThousand decimal
    koreanDigital koreanCounting koreanLegal koreanDigital2 hebrew1 arabicAlpha
    hebrew2 arabicAbjad hindiVowels hindiConsonants hindiNumbers hindiCounting
    thaiLetters thaiNumbers thaiCounting vietnameseCounting numberInDash
    russianLower russianUpper`.split(/\s+/),
  255: 'none',
};

const LEVELS = 9;

/** In a label, the characters 0 to 8 stand for the numbers of those levels. */
const labelOf = text =>
  Array.from(text, character => {
    const code = character.charCodeAt(0);
    return code < LEVELS ? `%${code + 1}` : character;
  }).join('');

const levelXml = (level, index, styles) =>
  tag(
    'w:lvl',
    {'w:ilvl': index},
    propertiesXml({
      start: {val: level.start},
      numFmt: {val: FORMATS[level.format] ?? 'decimal'},
      pStyle: reference(styles.styleAt(level.style, 'paragraph')),
      isLgl: level.isLegal && {},
      suff: {val: ['tab', 'space'][level.follower] ?? 'nothing'},
      lvlText: {val: labelOf(level.text)},
      lvlJc: {val: ['left', 'center'][level.align] ?? 'right'},
    }) +
      around(
        'w:pPr',
        sortedXml('w:pPr', paragraphProperties(level.paragraph)),
      ) +
      around(
        'w:rPr',
        sortedXml('w:rPr', runProperties(level.run, styles.fonts)),
      ),
  );

const overrideXml = ({index, start, level}, styles) =>
  tag(
    'w:lvlOverride',
    {'w:ilvl': index},
    (start === null ? '' : valueTag('w:startOverride', level?.start ?? start)) +
      (level ? levelXml(level, index, styles) : ''),
  );

/** The content of the numbering part. */
export function numberingXml({lists, listUses}, styles) {
  const indexes = new Map(lists.map(({id}, index) => [id, index]));
  const definitions = lists.map(({levels}, id) =>
    tag(
      'w:abstractNum',
      {'w:abstractNumId': id},
      levels.map((level, index) => levelXml(level, index, styles)).join(''),
    ),
  );
  const uses = listUses.map(({listId, overrides}, index) =>
    indexes.has(listId)
      ? tag(
          'w:num',
          {'w:numId': index + 1},
          valueTag('w:abstractNumId', indexes.get(listId)) +
            overrides.map(override => overrideXml(override, styles)).join(''),
        )
      : '',
  );
  return [...definitions, ...uses].join('');
}
