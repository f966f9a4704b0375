import {arrange} from './arrange';
import {planBlockCut, planCut} from './cut_blocks';
import {pixels, rectOf} from './measure';
import {parseBlocks} from './pieces';

// Under a note's mark: the rest of its line, and one more in case that may not stand alone.
const ROOM_UNDER_MARK = pixels(30);
const MOST_FOR_CARRIED = 0.8;

/** The footnotes in an `area`, which grows upward from the foot of a page or a column. */
export class Footnotes {
  /** Each is `{mark, note, rest}`, where `rest` is what of the note did not fit. */
  cited = [];
  stillCarried = [];

  constructor(area, {footnote}, setup) {
    this.area = area;
    this.htmlOf = footnote;
    this.setup = setup;
  }

  get top() {
    return rectOf(this.area).top;
  }

  /** What has to go on the next page. */
  get overflow() {
    return [...this.stillCarried, ...this.cited.flatMap(({rest}) => rest)];
  }

  /** Begins with what the page before had no room for, in a page with `room` for text. */
  carry(notes, room) {
    this.area.append(...notes);
    this.stillCarried = planCut(
      this.area,
      this.top + MOST_FOR_CARRIED * room,
      true,
    )();
    this.stillCarried.forEach(note => note.remove());
  }

  /** Adds as much of a mark's note as fits below it, and says whether any did. */
  add(mark) {
    const [note] = parseBlocks(this.htmlOf(mark.dataset.footnote));
    const isInTurn = this.overflow.length === 0;
    this.area.append(note);
    arrange(note, this.setup);
    const {top, bottom} = rectOf(this.area);
    const line = rectOf(mark);
    const room = bottom - line.bottom - ROOM_UNDER_MARK;
    const fits = top >= line.bottom + line.height / 2;
    const cut =
      isInTurn && (fits ? () => [] : planBlockCut(note, top + room, false));
    this.cited.push({mark, note, rest: cut ? cut() : [note]});
    if (!cut) {
      note.remove();
    }
    return Boolean(cut);
  }

  uncitedIn(column) {
    return [...column.querySelectorAll('[data-footnote]')].filter(
      mark => !this.cited.some(entry => entry.mark === mark),
    );
  }

  /** Adds the notes for a column's text, and gives how far down that text may then reach. */
  makeRoom(column, limit) {
    for (const mark of this.uncitedIn(column)) {
      const {top, bottom} = rectOf(mark);
      if (bottom > Math.min(limit, this.top)) {
        break;
      }
      if (!this.add(mark)) {
        return Math.min((top + bottom) / 2, this.top);
      }
    }
    return Math.min(limit, this.top);
  }

  /** Once a column is cut, keeps a note for each mark that stayed, and for no other. */
  match(column) {
    this.cited
      .filter(({mark}) => !mark.isConnected)
      .forEach(({note}) => note.remove());
    this.cited = this.cited.filter(({mark}) => mark.isConnected);
    this.uncitedIn(column).forEach(mark => this.add(mark));
  }
}
