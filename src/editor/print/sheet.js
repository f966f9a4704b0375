import {css, pt} from '../../formats/layout/css';
import {NEAREST_TO_EDGE, PIXELS_PER_POINT} from '../../formats/print/paper';
import {arrange} from './arrange';
import {Footnotes} from './footnotes';
import {lengthOf, pixels, rectOf, setLengths} from './measure';
import {parseBlocks} from './pieces';

const MOST_FOR_RUNNING_TEXT = 0.4;
const SHARE_ABOVE_TEXT = {center: 0.5, bottom: 1};

const createDiv = className =>
  Object.assign(document.createElement('div'), {className});

/** A page that is being filled. It stands at the stage's origin, so heights are from its top. */
export class Sheet {
  columns = [];

  /** `number` is the one that it shows. It `isFirst` of its section's pages. */
  constructor(stage, printout, section, {number, isFirst, carriedNotes}) {
    Object.assign(this, {printout, section, number});
    const setup = (this.setup = this.facing(section.setup));
    const {margins} = setup;
    this.element = createDiv(
      printout.isMarkdown ? 'page markdown' : 'page word',
    );
    this.element.style.cssText = css({
      ...printout.pageStyle,
      '--pt': `${PIXELS_PER_POINT}px`,
      '--scale': String(setup.scale),
      '--stretch': String(setup.stretch),
      '--widest':
        setup.width - margins.left - Math.min(margins.right, NEAREST_TO_EDGE),
      width: pt(setup.width),
      height: pt(setup.height),
    });
    const variant = ({first, even, odd} = {}) =>
      (isFirst ? first : null) ?? (number % 2 === 0 ? even : null) ?? odd ?? '';
    this.element.append(...parseBlocks(variant(section.borders)));
    stage.show(this.element);

    const height = pixels(setup.height);

    const above = this.addRunningText(
      variant(section.header),
      'top',
      setup.headerGap,
    );
    const below = this.addRunningText(
      variant(section.footer),
      'bottom',
      setup.footerGap,
    );
    this.top = Math.max(pixels(margins.top), setup.isTopFixed ? 0 : above);
    const foot = Math.max(pixels(margins.bottom), below);
    const room = height - foot - this.top;
    this.element.style.setProperty('--tallest', `${room}px`);

    this.foot = this.addStory('foot', {bottom: foot});
    this.notes = this.addNotes();
    this.notes.carry(carriedNotes, room);
  }

  /** A setup with its margins swapped, if this is a left-hand page of a book. */
  facing(setup) {
    const {left, right} = setup.margins;
    return setup.isMirrored && this.number % 2 === 0
      ? {...setup, margins: {...setup.margins, left: right, right: left}}
      : setup;
  }

  /** Adds a box between the margins. Boxes are kept in the order in which they are read. */
  addStory(kind, lengths) {
    const {width, margins} = this.setup;
    const story = createDiv(`story ${kind}`);
    setLengths(story, {
      left: pixels(margins.left),
      width: pixels(width - margins.left - margins.right),
      ...lengths,
    });
    this.element.insertBefore(
      story,
      this.element.querySelector(':scope > :is(.foot, .bottom)'),
    );
    return story;
  }

  /** Adds a header or a footer, and gives how far it reaches from its edge of the page. */
  addRunningText(html, edge, gap) {
    if (!html) {
      return 0;
    }
    const story = this.addStory(`running ${edge}`, {[edge]: pixels(gap)});
    story.append(...parseBlocks(html));
    // Else a footer would grow to hold what floats in it, and move that too.
    setLengths(story, {height: rectOf(story).height});
    arrange(story, this.setup);
    const last = [...story.children]
      .filter(block => block.matches('.paragraph, table'))
      .at(-1);
    const height = last
      ? rectOf(last).bottom + lengthOf(last, 'marginBottom') - rectOf(story).top
      : 0;
    setLengths(story, {height});
    return Math.min(
      pixels(gap) + height,
      MOST_FOR_RUNNING_TEXT * pixels(this.setup.height),
    );
  }

  addNotes(lengths) {
    const area = createDiv(lengths ? 'story notes of-column' : 'story notes');
    setLengths(area, lengths ?? {});
    this.foot.append(area);
    return new Footnotes(area, this.printout, this.setup);
  }

  /** How far down the text reaches so far. */
  get bottom() {
    return Math.max(
      this.top,
      ...this.columns.map(({element}) => rectOf(element).bottom),
    );
  }

  /** Adds a section's empty columns below the text. The first one's notes span the page. */
  addColumns(section) {
    const setup = this.facing(section.setup);
    const top = this.bottom;
    const added = setup.columns.map(({offset, width}, index) => {
      const element = this.addStory('column', {
        top,
        left: pixels(setup.margins.left + offset),
        width: pixels(width),
      });
      element.style.setProperty('--pitch', setup.linePitch);
      const notes =
        index === 0
          ? this.notes
          : this.addNotes({left: pixels(offset), width: pixels(width)});
      return {
        element,
        setup,
        notes,
        isAtTop: top === this.top,
        isFirst: index === 0,
      };
    });
    this.columns.push(...added);
    return added;
  }

  get overflowingNotes() {
    return [
      ...new Set([this.notes, ...this.columns.map(({notes}) => notes)]),
    ].flatMap(notes => notes.overflow);
  }

  /** Moves the text down, where the section centres it on the page or sets it at the foot. */
  alignText() {
    const share = SHARE_ABOVE_TEXT[this.setup.verticalAlign];
    if (share) {
      const marginTop = share * Math.max(this.notes.top - this.bottom, 0);
      this.columns.forEach(({element}) => setLengths(element, {marginTop}));
    }
  }
}
