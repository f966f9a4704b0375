import sortBy from 'lodash-es/sortBy';
import {NEAREST_TO_EDGE} from '../../formats/print/paper';
import {lengthOf, pixels, rectOf, storyOf, textEdgesOf} from './measure';

/** A paragraph's tab stops and indents, in pixels from where its column's text starts. */
export class Ruler {
  constructor(paragraph, {stretch, tabInterval}) {
    const story = storyOf(paragraph);
    this.isRightToLeft = paragraph.dir === 'rtl';
    this.edges = textEdgesOf(story);
    this.width = this.edges.right - this.edges.left;
    this.start =
      lengthOf(paragraph, 'marginInlineStart') +
      lengthOf(paragraph, 'paddingInlineStart');
    this.end = this.width - lengthOf(paragraph, 'marginInlineEnd');
    this.interval = pixels(tabInterval);

    const page = rectOf(paragraph.closest('.page'));
    const farthest = story.matches('td')
      ? this.width
      : this.positionOf(page) + page.width - pixels(NEAREST_TO_EDGE);
    // Stops that go by the far margin move with it. The others line up with indents, which stay.
    const stops = JSON.parse(paragraph.dataset.stops ?? '[]').map(stop => {
      const at = pixels(stop.at);
      const moves = stop.align !== 'start' || at > this.width / 2;
      return {
        ...stop,
        at: Math.min(
          moves ? at * stretch : at,
          stop.align === 'start' ? this.end : farthest,
        ),
      };
    });
    this.stops = sortBy([...stops, {at: this.start, align: 'start'}], 'at');
  }

  positionOf({left, right}) {
    return this.isRightToLeft
      ? this.edges.right - right
      : left - this.edges.left;
  }

  stopAfter(position) {
    const past = position + 1;
    return (
      this.stops.find(({at}) => at > past) ?? {
        at: (Math.floor(past / this.interval) + 1) * this.interval,
        align: 'start',
      }
    );
  }

  /** The `stop` that a tab goes to, and `from` where. It `wraps` if its line has none left. */
  stopFor(tab, rect) {
    const from = this.positionOf(rect);
    if (tab.dataset.stop) {
      const own = JSON.parse(tab.dataset.stop);
      const at = {start: from, center: this.width / 2, end: this.width}[
        own.align
      ];
      return {stop: {...own, at}, from};
    }
    const stop = this.stopAfter(from);
    if (stop.align !== 'start' || stop.at <= this.end) {
      return {stop, from};
    }
    return {stop: this.stopAfter(this.start), from: this.start, wraps: true};
  }
}
