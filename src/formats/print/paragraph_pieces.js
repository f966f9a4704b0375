import {isMarker, isSectionBreak} from '../document/chips';
import {paragraphMarkProps, runPropsOf} from '../document/runs';
import {nodes, schema} from '../document/schema';
import {html} from '../layout/html';
import {childValue, isOn, isTrue} from '../xml/query';
import {escapeText} from '../xml/write_xml';
import {flag, json} from './data_attributes';
import {deal} from './deal';
import {tabStopsOf} from './tab_stops';

const PIECE_SIZE = 2000;
const PIECE_OF_TEXT = new RegExp(`[^]{1,${PIECE_SIZE}}\\S{0,99}\\s?`, 'gu');

/** `kind` is 'column', 'page', or 'fresh', which turns the page unless it is still empty. */
export const breakHtml = kind => html('div', {'data-break': kind});

const isOff = element => Boolean(element) && !isOn(element);
const isBlank = content =>
  content.every(node => isMarker(node) || isSectionBreak(node));

const shortNodes = node =>
  node.nodeSize > PIECE_SIZE
    ? node.text.match(PIECE_OF_TEXT).map(text => schema.text(text, node.marks))
    : node;

/** A paragraph's content between its page and column breaks, as `{content, breakAfter}`. */
function stretchesOf(children) {
  const stretches = [{content: []}];
  for (const node of children) {
    const last = stretches.at(-1);
    if (node.type === nodes.break && node.attrs.kind !== 'line') {
      last.breakAfter = node.attrs.kind;
      stretches.push({
        content: isBlank(last.content) ? last.content.splice(0) : [],
      });
    } else {
      last.content.push(node);
    }
  }
  return stretches;
}

function labelHtml(renderer, paragraph, label) {
  const level = renderer.styles.listItem(paragraph.attrs).level.element;
  const gap = {space: ' ', nothing: ''}[childValue(level, 'w:suff')];
  const attributes = {
    class: 'label',
    'data-align': childValue(level, 'w:lvlJc'),
  };
  return (
    html('span', attributes, escapeText(label)) +
    (gap ?? renderer.tab(nodes.tab.create()))
  );
}

const pagingAttributes = properties => ({
  'data-keep-next': flag(isOn(properties['w:keepNext'])),
  'data-whole': flag(isOn(properties['w:keepLines'])),
  'data-lone-lines': flag(isOff(properties['w:widowControl'])),
  'data-off-grid': flag(isOff(properties['w:snapToGrid'])),
  'data-auto-space':
    ['before', 'after']
      .filter(side =>
        isTrue(properties['w:spacing']?.attrs[`w:${side}Autospacing`]),
      )
      .join(' ') || null,
  'data-stops': json(properties['w:tabs'] && tabStopsOf(properties)),
});

/** Yields a paragraph's HTML in pieces, with its page and column breaks between them. */
export function* paragraphPieces(
  renderer,
  paragraph,
  {layout, labels, previous, next},
) {
  const {props} = paragraph.attrs;
  const {properties, styleId} = layout.shared(paragraph.attrs);
  const run = runProps => renderer.styles.run(props, runProps);
  const printed = paragraph.children.filter(
    node =>
      node.attrs.kind !== 'deletion' &&
      !isOn(run(runPropsOf(node.marks))['w:vanish']),
  );
  const mark = run(paragraphMarkProps(props));
  const stretches = stretchesOf(printed);
  const takesLineIfBlank =
    stretches.length === 1 &&
    !(mark['w:del'] || isOn(mark['w:vanish']) || printed.some(isSectionBreak));
  const attributes = {
    class: 'paragraph',
    ...layout.attributes(paragraph, {previous, next}),
    ...pagingAttributes(properties),
    'data-contents': flag(renderer.styles.nameOf(styleId)?.startsWith('toc ')),
  };
  let label = labels.has(paragraph)
    ? labelHtml(renderer, paragraph, labels.get(paragraph))
    : '';

  if (isOn(properties['w:pageBreakBefore'])) {
    yield breakHtml('fresh');
  }
  for (const {content, breakAfter} of stretches) {
    if (takesLineIfBlank || !isBlank(content)) {
      const [first = [], ...rest] = deal(
        content.flatMap(shortNodes),
        node => node.nodeSize,
        PIECE_SIZE,
      );
      yield html('div', attributes, label + renderer.inlines(first));
      label = '';
      for (const piece of rest) {
        yield html(
          'div',
          {...attributes, 'data-continues': ''},
          renderer.inlines(piece),
        );
      }
    }
    if (breakAfter) {
      yield breakHtml(breakAfter);
    }
  }
}
