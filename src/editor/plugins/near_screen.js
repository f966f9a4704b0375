import sortedIndexBy from 'lodash-es/sortedIndexBy';
import {Plugin, PluginKey} from 'prosemirror-state';
import {Decoration, DecorationSet} from 'prosemirror-view';
import {rememberHeights} from '../view/group_view';

const key = new PluginKey('nearScreen');

const groupAt = (doc, pos) =>
  Math.min(doc.resolve(pos).index(0), doc.childCount - 1);

const startOfGroup = (doc, index) => doc.resolve(0).posAtIndex(index, 0);

function drawnGroups(state) {
  const {doc, selection} = state;
  const {from, to} = key.getState(state);
  const indexes = new Set([
    groupAt(doc, selection.from),
    groupAt(doc, selection.to),
  ]);
  for (let index = groupAt(doc, from); index <= groupAt(doc, to); index++) {
    indexes.add(index);
  }
  return [...indexes];
}

function decorations(state) {
  const {doc} = state;
  return DecorationSet.create(
    doc,
    drawnGroups(state).map(index => {
      const start = startOfGroup(doc, index);
      return Decoration.node(start, start + doc.child(index).nodeSize, {});
    }),
  );
}

/** The index of the group that is at a height on the screen. */
function groupAtHeight({dom: {children}}, y) {
  const bottomOf = item =>
    item === y ? y : item.getBoundingClientRect().bottom;
  return Math.min(sortedIndexBy(children, y, bottomOf), children.length - 1);
}

/** Draws the groups from one position to another, in place of those drawn before. */
export function draw(view, from, to = from) {
  const {doc, tr} = view.state;
  rememberHeights(
    drawnGroups(view.state).map(index => ({
      node: doc.child(index),
      dom: view.dom.children[index],
    })),
  );
  view.dispatch(tr.setMeta(key, {from, to}));
}

/** Draws what is within a screen of the screen, and keeps what the user sees where it is. */
export function drawNearScreen(view) {
  const {doc} = view.state;
  const {from, to} = key.getState(view.state);
  const first = groupAtHeight(view, -window.innerHeight);
  const last = groupAtHeight(view, 2 * window.innerHeight);
  const isHidden = window.innerHeight === 0;
  if (isHidden || (first === groupAt(doc, from) && last === groupAt(doc, to))) {
    return;
  }
  // Not every WebView anchors the scroll position when a box takes its real height.
  const onScreen = [
    groupAtHeight(view, 0),
    groupAtHeight(view, window.innerHeight),
  ];
  const anchor =
    onScreen.find(index => view.dom.children[index].firstChild) ?? onScreen[0];
  const anchorTop = () => view.dom.children[anchor].getBoundingClientRect().top;
  const before = anchorTop();
  draw(view, startOfGroup(doc, first) + 1, startOfGroup(doc, last) + 1);
  const shift = anchorTop() - before;
  // Any scroll by script would end a fling on iOS.
  if (Math.abs(shift) >= 1) {
    window.scrollBy(0, shift);
  }
}

function followScreen(view) {
  let frame = null;
  const schedule = () => {
    frame ??= requestAnimationFrame(() => {
      frame = null;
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

/** Draws only the groups near the screen, and those that hold the selection's ends. */
export const nearScreen = () =>
  new Plugin({
    key,
    state: {
      init: () => ({from: 1, to: 1}),
      apply: (tr, {from, to}) =>
        tr.getMeta(key) ?? {
          from: tr.mapping.map(from, -1),
          to: tr.mapping.map(to, -1),
        },
    },
    props: {decorations},
    view: followScreen,
  });
