import {DOMParser, DOMSerializer} from 'prosemirror-model';
import {EditorView} from 'prosemirror-view';
import {schema} from '../../formats/document/schema';
import {visibleText} from '../../formats/document/visible_text';
import {keyboard} from '../plugins/keyboard';
import {nearScreen} from '../plugins/near_screen';
import {guard, refusalOf} from '../transforms/guard';
import {GroupView} from './group_view';

export const viewPlugins = () => [nearScreen(), keyboard()];

const viewsOf = specs =>
  Object.fromEntries(
    Object.entries(specs).map(([name, spec]) => [
      name,
      node => DOMSerializer.renderSpec(document, spec(node)),
    ]),
  );

const fontCss = ({bold, italic}) =>
  `${bold ? 'font-weight:bold;' : ''}${italic ? 'font-style:italic;' : ''}`;

export function createView(session, state) {
  const {styles} = session.file;
  const chip = node => [
    'span',
    {class: 'chip'},
    visibleText(node) || node.attrs.kind,
  ];
  const nodeSpecs = {
    paragraph: ({attrs}) => {
      const format = styles.runFormat(attrs.props, '');
      return ['p', {style: `font-size:${format.size}pt;${fontCss(format)}`}, 0];
    },
    table: () => ['table', ['tbody', 0]],
    row: () => ['tr', 0],
    cell: () => ['td', 0],
    block_chip: node => ['div', chip(node)],
    chip,
    marker: () => ['span', {hidden: ''}],
    tab: () => ['span', '\t'],
    break: () => ['br'],
    symbol: node => ['span', node.attrs.character],
    picture: () => ['span', {class: 'chip'}, 'Picture'],
  };
  const markSpecs = {
    link: () => ['u', 0],
    enclosure: () => ['span', 0],
    run: ({attrs}) => [
      'span',
      {style: fontCss(styles.runFormat('', attrs.props))},
      0,
    ],
  };
  return new EditorView(document.body, {
    state,
    nodeViews: {
      ...viewsOf(nodeSpecs),
      group: (...args) => new GroupView(...args),
    },
    markViews: viewsOf(markSpecs),
    domParser: new DOMParser(schema, [{tag: 'p', node: 'paragraph'}]),
    clipboardSerializer: new DOMSerializer(
      {...nodeSpecs, group: () => ['div', 0]},
      markSpecs,
    ),
    attributes: {
      role: 'textbox',
      'aria-multiline': 'true',
      'aria-label': 'Document',
    },
    dispatchTransaction(tr) {
      const safe = guard(this.state, tr);
      this.updateState(this.state.apply(safe));
      if (refusalOf(safe)) {
        session.emit('locked', refusalOf(safe));
      }
    },
  });
}
