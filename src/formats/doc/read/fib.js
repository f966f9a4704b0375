import inRange from 'lodash-es/inRange';
import mapValues from 'lodash-es/mapValues';
import {FileError} from '../../file_error';
import {assertIntact, oldFormatError} from '../errors';
import {bits, Cursor, u16, u32} from './bytes';

const WORD_SIGNATURE = 0xa5;
const WORD_6_VERSION = 0x65;
const WORD_97_VERSION = 0xc0;

/** Where FibRgFcLcb97 lists each structure of the table stream. */
const STRUCTURES = {
  styles: 1,
  footnoteReferences: 2,
  footnoteTexts: 3,
  sections: 6,
  headerTexts: 11,
  characterPages: 12,
  paragraphPages: 13,
  fonts: 15,
  bookmarkNames: 21,
  bookmarkStarts: 22,
  pieces: 33,
  shapeAnchors: 40,
  endnoteReferences: 46,
  endnoteTexts: 47,
  drawings: 50,
  authors: 51,
  textBoxTexts: 56,
  lists: 73,
  listUses: 74,
};

/** A file's text is these stories, end to end. */
const STORIES = [
  'body',
  'footnote',
  'header',
  'macro',
  'comment',
  'endnote',
  'textBox',
];

function readStories(counts) {
  let end = 0;
  return Object.fromEntries(
    STORIES.map((name, index) => {
      const start = end;
      end += u32(counts, 12 + 4 * index);
      return [name, {start, end}];
    }),
  );
}

/** The File Information Block ([MS-DOC] 2.5.1), which says where everything else is. */
export function readFib(main) {
  const flags = u16(main, 10);
  if (inRange(u16(main, 2), WORD_6_VERSION, WORD_97_VERSION)) {
    throw oldFormatError();
  }
  assertIntact(main[1] === WORD_SIGNATURE);
  if (bits(flags, 8)) {
    throw new FileError('encrypted');
  }
  const cursor = new Cursor(main, 32);
  cursor.take(2 * cursor.u16());
  const counts = cursor.take(4 * cursor.u16());
  const places = cursor.take(8 * cursor.u16());
  return {
    tableName: `${bits(flags, 9)}Table`,
    stories: readStories(counts),
    places: mapValues(STRUCTURES, index => ({
      at: u32(places, 8 * index),
      size: u32(places, 8 * index + 4),
    })),
  };
}
