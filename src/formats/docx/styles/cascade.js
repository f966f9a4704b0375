import mapValues from 'lodash-es/mapValues';
import {child, isOn} from '../../xml/query';
import {byName} from '../props';

// These are inherited piece by piece; any other property is replaced whole.
const BY_ATTRIBUTE = new Set(['w:spacing', 'w:ind', 'w:rFonts', 'w:lang']);
const BY_CHILD = new Set([
  'w:numPr',
  'w:pBdr',
  'w:tblBorders',
  'w:tcBorders',
  'w:tblCellMar',
  'w:tcMar',
]);

// Setting the first of a pair cancels an inherited second.
const RIVALS = Object.entries({
  'w:ascii': 'w:asciiTheme',
  'w:firstLine': 'w:hanging',
  'w:hanging': 'w:firstLine',
  'w:left': 'w:start',
  'w:right': 'w:end',
});

function mergeAttributes(inherited, own) {
  const attrs = {...inherited};
  RIVALS.filter(([name]) => name in own).forEach(
    ([, rival]) => delete attrs[rival],
  );
  return {...attrs, ...own};
}

const TOGGLES = new Set(['w:b', 'w:bCs', 'w:i', 'w:iCs']);

/** A character style's bold or italic reverses its paragraph's, so emphasis in a quote is upright. */
export const reversing = properties =>
  mapValues(properties, element =>
    TOGGLES.has(element.name) && isOn(element)
      ? {...element, reverses: true}
      : element,
  );

function merge(inherited, own) {
  if (own.reverses && isOn(inherited)) {
    return {...inherited, attrs: {'w:val': '0'}};
  }
  if (inherited && BY_ATTRIBUTE.has(own.name)) {
    return {...own, attrs: mergeAttributes(inherited.attrs, own.attrs)};
  }
  if (inherited && BY_CHILD.has(own.name)) {
    return {
      ...own,
      children: Object.values(byName([...inherited.children, ...own.children])),
    };
  }
  if (inherited && own.name === 'w:tabs') {
    return {...own, children: [...inherited.children, ...own.children]};
  }
  return own;
}

/** Lays sets of properties over one another, the weakest first. */
export function cascade(layers) {
  const resolved = {};
  for (const element of layers.flatMap(Object.values)) {
    resolved[element.name] = merge(resolved[element.name], element);
  }
  return resolved;
}

/** The properties that each of some styles has in its child `name`, such as w:rPr. */
export const layersOf = (styles, name) =>
  styles.map(style => byName(child(style, name)?.children));
