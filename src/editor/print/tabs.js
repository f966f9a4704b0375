import sumBy from 'lodash-es/sumBy';
import takeWhile from 'lodash-es/takeWhile';
import {leavesOf, rectsOf, takeFrom} from './lines';
import {rectOf, setLengths} from './measure';
import {Ruler} from './ruler';

// Text that is set flush with the edge must not wrap if it prints a hair wider.
const SLACK = 2;
const END_OF_UNITS = /\.\d|(\d)(?![\d,]|\.\d)/;
const SHARE_BEFORE_STOP = {start: 0, center: 0.5, end: 1};

const pen = document.createElement('canvas').getContext('2d');

const widthOf = (...part) => sumBy(rectsOf(...part), 'width');

function widthToDecimalPoint(leaves) {
  const text = leaves.map(leaf => leaf.data ?? '').join('');
  const found = END_OF_UNITS.exec(text);
  let left = found ? found.index + (found[1]?.length ?? 0) : text.length;
  return sumBy(leaves, leaf => {
    const count = Math.min(left, leaf.length ?? 0);
    left -= count;
    return count > 0 ? widthOf(leaf, 0, count) : 0;
  });
}

function characterWidth(tab, character) {
  const {fontStyle, fontWeight, fontSize, fontFamily} = getComputedStyle(tab);
  pen.font = [fontStyle, fontWeight, fontSize, fontFamily].join(' ');
  return pen.measureText(character).width;
}

function measureTab({tab, following, ruler}) {
  const length = sumBy(following, leaf => widthOf(leaf));
  const {stop, from, wraps} = ruler.stopFor(tab, rectOf(tab));
  const lead =
    stop.align === 'decimal'
      ? widthToDecimalPoint(following)
      : length * SHARE_BEFORE_STOP[stop.align];
  const width = Math.max(stop.at - lead - from, 0);
  const overhang =
    stop.align === 'start' ? 0 : from + width + length + SLACK - ruler.end;
  const filler = stop.leader ?? ' ';
  return {
    tab,
    following,
    width,
    wraps: wraps && length > 0,
    overhang: Math.min(overhang, width),
    filler,
    fillerWidth: characterWidth(tab, filler),
  };
}

function setTab({tab, following, width, wraps, overhang, filler, fillerWidth}) {
  const count =
    filler === ' ' ? 1 : Math.floor(width / Math.max(fillerWidth, 1));
  tab.textContent = filler.repeat(count);
  setLengths(tab, {width, letterSpacing: width / count - fillerWidth});
  if (wraps) {
    tab.before(
      Object.assign(document.createElement('br'), {className: 'for-tab'}),
    );
  }
  // A stop may lie beyond the end of the line. Its text is laid out inside, and shown outside.
  if (overhang > 0) {
    setLengths(tab, {marginInlineEnd: -overhang});
  }
  if (overhang > 2 * SLACK && following.length > 0) {
    const paragraph = tab.closest('.paragraph');
    const shifted = Object.assign(document.createElement('span'), {
      className: 'for-tab',
    });
    shifted.append(takeFrom(paragraph, following[0], 0));
    setLengths(shifted, {insetInlineStart: overhang});
    paragraph.append(shifted);
  }
}

function tabsIn(paragraph, setup) {
  const ruler = new Ruler(paragraph, setup);
  const leaves = leavesOf(paragraph);
  return leaves.flatMap((tab, index) =>
    tab.matches?.('.tab')
      ? {
          tab,
          ruler,
          following: takeWhile(
            leaves.slice(index + 1),
            leaf => !leaf.matches?.('.tab, br'),
          ),
        }
      : [],
  );
}

/** Gives each tab in these paragraphs the width that takes its text to its stop. */
export function setTabs(paragraphs, setup) {
  for (const paragraph of paragraphs) {
    paragraph.classList.add('measuring');
    paragraph
      .querySelectorAll('.for-tab')
      .forEach(added => added.replaceWith(...added.childNodes));
    paragraph
      .querySelectorAll('.tab')
      .forEach(tab => tab.setAttribute('style', ''));
  }
  // A tab depends on those before it, so each round lays out once and sets one in every paragraph.
  let queues = paragraphs.map(paragraph => tabsIn(paragraph, setup));
  while ((queues = queues.filter(queue => queue.length > 0)).length > 0) {
    queues.map(queue => measureTab(queue.shift())).forEach(setTab);
  }
  paragraphs.forEach(paragraph => paragraph.classList.remove('measuring'));
}

/** The paragraphs that hold some elements. */
export const paragraphsOf = elements => [
  ...new Set(Array.from(elements, element => element.closest('.paragraph'))),
];

export const setNewTabs = (container, setup) =>
  setTabs(paragraphsOf(container.querySelectorAll('.tab:not([style])')), setup);
