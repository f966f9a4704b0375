import sumBy from 'lodash-es/sumBy';
import {unplaced} from './anchors';
import {arrange} from './arrange';
import {planCut} from './cut_blocks';
import {pixels, reachesBelow, rectOf} from './measure';
import {addBlock} from './pieces';

// Blocks are measured a few at a time: about a third of a page, counted in characters.
const HELPING = 1500;
const LEAST_FOR_BLOCK = 100;
const BALANCING_STEP = pixels(6);

function pour({element, setup}, flow, limit) {
  const hasMore = () => flow.next && !flow.nextBreak;
  const isFull = () =>
    element.lastElementChild?.matches(':not(.anchor)') &&
    reachesBelow(limit + BALANCING_STEP, rectOf(element.lastElementChild));
  while (hasMore() && !isFull()) {
    for (let size = 0; size < HELPING && hasMore();) {
      size += LEAST_FOR_BLOCK + flow.next.textContent.length;
      addBlock(element, flow.take());
    }
    arrange(element, setup);
  }
}

/** Fills a column down to `floor`, and gives the kind of break that ended it, if one did. */
function fillColumn(column, flow, floor) {
  const {element, notes, isAtTop, isFirst} = column;
  if (isAtTop && isFirst && flow.nextBreak === 'fresh') {
    flow.take();
  }
  element.classList.toggle('overflowed', flow.hasOverflowed);
  pour(column, flow, Math.min(floor, notes.top));
  const cut = planCut(element, notes.makeRoom(element, floor), isAtTop);
  const rest = unplaced(cut?.() ?? [...element.children]);
  flow.putBack(rest);
  flow.dropBlankPage();
  notes.match(element);
  const ending = flow.nextBreak && flow.take().dataset.break;
  flow.hasOverflowed = !ending;
  return ending;
}

function fillAll(columns, flow, floor = Infinity) {
  const endings = [];
  for (const column of columns) {
    endings.push(fillColumn(column, flow, floor));
    if (endings.at(-1) && endings.at(-1) !== 'column') {
      break;
    }
  }
  return endings;
}

/** Deals the columns' blocks out again, to the least height that holds them all. */
function balance(columns, flow) {
  const elements = columns.map(({element}) => element);
  const {top} = rectOf(elements[0]);
  const {bottom} = rectOf(elements[0].parentElement);
  let floor =
    top + sumBy(elements, element => rectOf(element).height) / columns.length;
  do {
    flow.putBack(unplaced(elements.flatMap(element => [...element.children])));
    flow.hasOverflowed = elements[0].matches('.overflowed');
    columns.forEach(({element, notes}) => notes.match(element));
    fillAll(columns, flow, floor);
    floor += BALANCING_STEP;
  } while (flow.next && floor < bottom);
}

/** Fills columns that stand side by side, and says whether a break ended their page. */
export function fillColumns(columns, flow, {isBalanced}) {
  const endings = fillAll(columns, flow);
  if (
    isBalanced &&
    columns.length > 1 &&
    !flow.next &&
    !endings.some(Boolean)
  ) {
    balance(columns, flow);
  }
  return Boolean(endings.at(-1));
}
