import sortedIndexBy from 'lodash-es/sortedIndexBy';
import {Plugin, PluginKey} from 'prosemirror-state';
import {SIZE_OF_SCREEN} from '../../formats/document/groups';
import {rememberHeights} from '../view/box_view';
import {Decorator} from '../view/decorator';
import {isLongTable} from '../view/table_fit';

const key = new PluginKey('nearScreen');

// See --pt in page.css.
const PIXELS_PER_POINT = 1.45;
const ROOM_ON_A_PHONE = 246;

export const drawnRange = state => key.getState(state);

function decorations(state, decorator) {
  const {from, to, room} = key.getState(state);
  const ends = [state.selection.from, state.selection.to];
  return decorator.decorate(state.doc, {
    room,
    lastDrawn: Math.min(Math.max(to, ends[1]) + 1, state.doc.content.size),
    isDrawn: (start, end) =>
      (start < to && from < end) ||
      ends.some(pos => start <= pos && pos <= end),
  });
}

/** The group, or the row of a long table, that is at a height on the screen. */
function boxAtHeight(view, y) {
  const childAt = (parent, start, {children}) => {
    const bottomOf = item =>
      item === y ? y : item.getBoundingClientRect().bottom;
    const index = Math.min(
      sortedIndexBy(children, y, bottomOf),
      parent.childCount - 1,
    );
    return {
      node: parent.child(index),
      pos: view.state.doc.resolve(start).posAtIndex(index),
      dom: children[index],
    };
  };
  const group = childAt(view.state.doc, 0, view.dom);
  const block =
    group.dom.firstChild && childAt(group.node, group.pos + 1, group.dom);
  return block && isLongTable(block.node)
    ? childAt(block.node, block.pos + 1, block.dom.firstChild)
    : group;
}

function drawnBoxes(view) {
  const {from, to} = key.getState(view.state);
  const {doc} = view.state;
  const boxes = [];
  doc.nodesBetween(
    from,
    Math.min(to, doc.content.size),
    (node, pos, parent) => {
      if (parent === doc || isLongTable(parent)) {
        boxes.push({node, dom: view.nodeDOM(pos)});
      }
      return parent === doc || isLongTable(node);
    },
  );
  return boxes;
}

/** Draws the boxes from one position to another, in place of those drawn before. */
export function draw(view, from, to = from + 1) {
  rememberHeights(drawnBoxes(view));
  view.dispatch(view.state.tr.setMeta(key, {from, to}));
}

/** A group is first drawn with no rows, since it may hold a table of thousands. */
const rangeOf = (first, last) => ({
  from:
    first.pos +
    (first.dom.firstChild || first.dom === last.dom
      ? 0
      : first.node.nodeSize - 1),
  to: last.pos + (last.dom.firstChild ? last.node.nodeSize : 1),
});

/**
 * Once the screen nears the edge of what is drawn, draws a screen's worth on either side of
 * it, and keeps what the user sees where it is.
 */
export function drawNearScreen(view) {
  const height = window.innerHeight;
  const within = margin =>
    rangeOf(boxAtHeight(view, -margin), boxAtHeight(view, height + margin));
  const [drawn, needed] = [key.getState(view.state), within(height / 2)];
  if (height === 0 || (drawn.from <= needed.from && needed.to <= drawn.to)) {
    return;
  }
  const {from, to} = within(1.25 * height);
  // Not every WebView anchors the scroll position when a box takes its real height.
  const onScreen = [boxAtHeight(view, 0), boxAtHeight(view, height)];
  const anchor = onScreen.find(box => box.dom.firstChild) ?? onScreen[0];
  const isAtEnd =
    window.scrollY > 0 && view.dom.getBoundingClientRect().bottom <= height + 1;
  const place = () =>
    isAtEnd
      ? view.dom.getBoundingClientRect().bottom
      : view.nodeDOM(anchor.pos).getBoundingClientRect().top;
  const before = place();
  draw(view, from, to);
  const shift = place() - before;
  // Any scroll by script would end a fling on iOS.
  if (Math.abs(shift) >= 1) {
    window.scrollBy(0, shift);
  }
}

export const currentZoom = () =>
  document.documentElement.style.getPropertyValue('--zoom') || 1;

/** Sets the zoom, and tells the layout how many points of text then fit across the screen. */
export function fitToScreen(view, zoom = currentZoom()) {
  const {style} = document.documentElement;
  const room =
    Math.floor(view?.dom.firstChild.clientWidth / PIXELS_PER_POINT / zoom) ||
    ROOM_ON_A_PHONE;
  style.setProperty('--zoom', zoom);
  style.setProperty('--room', room);
  if (view && room !== key.getState(view.state).room) {
    view.dispatch(view.state.tr.setMeta(key, {room}));
  }
}

function followScreen(view) {
  let frame = null;
  const schedule = () => {
    frame ??= requestAnimationFrame(() => {
      frame = null;
      // A pinch is fitted when it ends.
      if (!view.dom.style.transform) {
        fitToScreen(view);
      }
      drawNearScreen(view);
    });
  };
  const listening = new AbortController();
  for (const event of ['scroll', 'resize']) {
    window.addEventListener(event, schedule, {signal: listening.signal});
  }
  schedule();
  return {
    update: schedule,
    destroy() {
      listening.abort();
      cancelAnimationFrame(frame);
    },
  };
}

/** Draws only what is near the screen, and what holds the selection's ends. */
export function nearScreen({styles}) {
  const decorator = new Decorator(styles);
  return new Plugin({
    key,
    state: {
      init: (_, {doc}) => ({
        from: 0,
        to: Math.min(doc.firstChild.nodeSize, 2 * SIZE_OF_SCREEN),
        room: ROOM_ON_A_PHONE,
      }),
      apply: (tr, {from, to, room}) => ({
        from: tr.mapping.map(from, -1),
        // A long paste must not be drawn whole before the screen is looked at again.
        to: Math.min(
          tr.mapping.map(to, -1),
          tr.mapping.map(from, -1) + to - from + SIZE_OF_SCREEN,
        ),
        room,
        ...tr.getMeta(key),
      }),
    },
    props: {decorations: state => decorations(state, decorator)},
    view: followScreen,
  });
}
