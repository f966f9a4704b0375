import {DOMSerializer} from 'prosemirror-model';
import {HtmlRenderer} from '../../formats/layout/html_renderer';
import {BoxView} from './box_view';
import {PictureLoader} from './picture_loader';

const ATOMS = ['block_chip', 'break', 'chip', 'picture', 'symbol', 'tab'];
const MARKS = ['enclosure', 'link', 'run'];

const fromSpec = spec => DOMSerializer.renderSpec(document, spec);

const each = (names, createView) =>
  Object.fromEntries(names.map(name => [name, createView]));

/** How nodes and marks become elements. Blocks get their look from the Decorator. */
export function viewsFor(file) {
  const renderer = new HtmlRenderer(file.styles);
  const pictures = new PictureLoader(file);

  function atomView(node) {
    const holder = document.createElement('div');
    holder.innerHTML = renderer[node.type.name](node);
    return {
      destroy: pictures.watch(holder),
      dom: holder.removeChild(holder.firstChild),
    };
  }

  return {
    nodeViews: {
      group: (node, _view, _getPos, decorations) =>
        new BoxView('div', node, decorations),
      row: (node, _view, _getPos, decorations) =>
        new BoxView('tr', node, decorations),
      paragraph: () => fromSpec(['p', 0]),
      table: () => fromSpec(['table', ['tbody', 0]]),
      cell: () => fromSpec(['td', 0]),
      // With no box, a marker is no stop for the caret and no edge to a word for the keyboard.
      marker: () => fromSpec(['span', {hidden: ''}]),
      ...each(ATOMS, atomView),
    },
    markViews: each(MARKS, mark =>
      fromSpec(['span', renderer.markAttributes(mark), 0]),
    ),
  };
}
