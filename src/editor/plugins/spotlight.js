import {Plugin, PluginKey} from 'prosemirror-state';
import {Decoration, DecorationSet} from 'prosemirror-view';
import {paragraphsIn} from '../../formats/document/walk';
import {reveal} from '../view/reveal';

const key = new PluginKey('spotlight');

const LIT = {class: 'highlighted', 'aria-current': 'location'};

/** Highlights the paragraph that was jumped to, until the user taps or types. */
export const spotlight = () =>
  new Plugin({
    key,
    state: {
      init: () => null,
      apply: (tr, lit) =>
        tr.getMeta(key) ?? (tr.docChanged || tr.selectionSet ? null : lit),
    },
    props: {decorations: state => key.getState(state)},
  });

/** Scrolls to a paragraph and highlights it. Tells whether the document has it. */
export function showParagraph(view, id) {
  const {doc, tr} = view.state;
  const found = paragraphsIn(doc).find(({node}) => node.attrs.id === id);
  if (found) {
    const {node, pos} = found;
    const lit = Decoration.node(pos, pos + node.nodeSize, LIT);
    view.dispatch(tr.setMeta(key, DecorationSet.create(doc, [lit])));
    reveal(view, pos + 1);
  }
  return Boolean(found);
}
