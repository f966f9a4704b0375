import {tag} from '../../xml/write_xml';
import {NO_BYTES, u16} from '../read/bytes';
import {isSet, operandOf} from '../read/sprms';

const DELETION = {name: 'w:del', flag: 0x0800, author: 0x4863};
const INSERTION = {name: 'w:ins', flag: 0x0801, author: 0x4804};

export const isDeleted = sprms => isSet(sprms, DELETION.flag);

/** Tracked changes stay tracked, since accepting them is the author's decision. */
export class Revisions {
  constructor({authors, bookmarks}) {
    this.authors = authors;
    // Changes and bookmarks draw on one set of ids.
    this.lastId = bookmarks.at(-1)?.id ?? 0;
  }

  /** A run as the change that its sprms make it. With no run, the note on a paragraph mark. */
  around(sprms, run = '') {
    const change = [DELETION, INSERTION].find(({flag}) => isSet(sprms, flag));
    if (!change) {
      return run;
    }
    const author = u16(operandOf(sprms, change.author) ?? NO_BYTES);
    const attributes = {
      'w:id': ++this.lastId,
      'w:author': this.authors[author] ?? 'Unknown',
    };
    return tag(change.name, attributes, run);
  }
}
