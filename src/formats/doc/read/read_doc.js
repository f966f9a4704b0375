import mapValues from 'lodash-es/mapValues';
import {FileError} from '../../file_error';
import {assertIntact} from '../errors';
import {readRanges, readStrings} from './arrays';
import {NO_BYTES, sliceAt, u32} from './bytes';
import {readFib} from './fib';
import {readFormatting} from './formatting';
import {readLists, readListUses} from './lists';
import {readPieces, readText} from './pieces';
import {readFloatingShapes} from './shapes';
import {readSprmsAt} from './sprms';
import {readFonts, readStylesheet} from './stylesheet';

/** Other formats that use the same container, by a stream that marks them. */
const OTHER_FORMATS = {
  Workbook: 'an Excel workbook',
  'PowerPoint Document': 'a PowerPoint presentation',
  '__properties_version1.0': 'an Outlook message',
  PerfectOffice_MAIN: 'a WordPerfect file',
};

function notWordError(streamNamed) {
  if (['0Table', '1Table'].some(streamNamed)) {
    return new FileError('damaged');
  }
  const format = OTHER_FORMATS[Object.keys(OTHER_FORMATS).find(streamNamed)];
  return new FileError('other-format', {
    message:
      format && `This file is not a Word document. It is really ${format}.`,
  });
}

/** Divides a story among its notes or text boxes. */
const partsOf = (story, bytes, size) =>
  readRanges(bytes, size).map(({start, end}) => ({
    start: story.start + start,
    end: Math.min(story.start + end, story.end),
  }));

/** Each note of a kind: where it is referred to, and where its text lies. */
function readNotes(kind, stories, structures) {
  const texts = partsOf(stories[kind], structures[`${kind}Texts`], 0);
  return readRanges(structures[`${kind}References`], 2).map(
    ({start}, index) => [start, {kind, id: index + 1, ...texts[index]}],
  );
}

/** After six separators, each section has three headers and three footers ([MS-DOC] 2.3.3). */
function readMargins(story, bytes) {
  const parts = partsOf(story, bytes, 0).slice(6);
  const at = places => parts.filter((_, index) => places.includes(index % 6));
  return {headers: at([0, 1, 4]), footers: at([2, 3, 5])};
}

function readBookmarks({bookmarkNames, bookmarkStarts}) {
  const names = readStrings(bookmarkNames);
  return readRanges(bookmarkStarts, 4)
    .map(({start}, id) => ({id, start, name: names[id]}))
    .filter(({name}) => name);
}

/** Each section's sprms. All but the last are filed by the position of their break. */
function readSections(main, bytes) {
  const sections = readRanges(bytes, 12).map(({end, data}) => [
    end - 1,
    readSprmsAt(main, u32(data, 2)),
  ]);
  return {lastSection: sections.pop()?.[1], sectionBreaks: new Map(sections)};
}

/** What a Word 97–2003 file holds, in the file's own terms. */
export function readDoc(streamNamed) {
  const main = streamNamed('WordDocument');
  if (!main) {
    throw notWordError(streamNamed);
  }
  const {tableName, stories, places} = readFib(main);
  const table = streamNamed(tableName) ?? NO_BYTES;
  const data = streamNamed('Data') ?? NO_BYTES;
  const structures = mapValues(places, ({at, size}) =>
    sliceAt(table, at, size),
  );
  const pieces = readPieces(structures.pieces);
  const text = readText(main, pieces);
  assertIntact(stories.body.end <= text.length);
  return {
    main,
    data,
    text,
    stories,
    ...readFormatting({main, data, pieces}, structures),
    ...readStylesheet(structures.styles),
    fonts: readFonts(structures.fonts),
    // The size that the file gives for its lists leaves out their levels.
    lists: places.lists.size ? readLists(table.subarray(places.lists.at)) : [],
    listUses: readListUses(structures.listUses),
    authors: readStrings(structures.authors),
    bookmarks: readBookmarks(structures),
    ...readSections(main, structures.sections),
    notes: new Map([
      ...readNotes('footnote', stories, structures),
      ...readNotes('endnote', stories, structures),
    ]),
    shapes: readFloatingShapes(main, structures),
    ...readMargins(stories.header, structures.headerTexts),
    textBoxes: partsOf(stories.textBox, structures.textBoxTexts, 22),
  };
}
