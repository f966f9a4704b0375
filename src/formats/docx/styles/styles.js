import memoize from 'lodash-es/memoize';
import {parseXml} from '../../xml/parse_xml';
import {
  child,
  childrenNamed,
  childValue,
  isOn,
  isTrue,
  valueOf,
} from '../../xml/query';
import {byName, readProps} from '../props';
import {pointsOf} from '../units';
import {BUILT_IN_STYLES} from './built_in_styles';

// These are inherited attribute by attribute; any other property is replaced whole.
const MERGED = new Set(['w:spacing', 'w:ind', 'w:rFonts', 'w:lang']);

function cascade(layers) {
  const resolved = {};
  for (const element of layers.flatMap(Object.values)) {
    const inherited = MERGED.has(element.name) && resolved[element.name];
    resolved[element.name] = inherited
      ? {...element, attrs: {...inherited.attrs, ...element.attrs}}
      : element;
  }
  return resolved;
}

const layerOf = (element, name) => byName(child(element, name)?.children);
const idOf = style => style?.attrs['w:styleId'];

/** A file's styles, and what they make of a paragraph's or a run's props. */
export class Styles {
  constructor(root) {
    const own = childrenNamed(root, 'w:style');
    this.defaults = child(root, 'w:docDefaults');
    this.ownIds = new Set(own.map(idOf));
    this.bodyStyle = idOf(
      own.find(
        ({attrs}) =>
          attrs['w:type'] === 'paragraph' && isTrue(attrs['w:default']),
      ),
    );
    const builtIn = [...BUILT_IN_STYLES]
      .filter(([id]) => !this.ownIds.has(id))
      .map(([, xml]) => parseXml(xml(this.bodyStyle)));
    this.byId = new Map(
      [...own, ...builtIn].map(style => [idOf(style), style]),
    );
  }

  /** The id of a style such as "heading 1". Ids differ by language; names do not. */
  idNamed = memoize(name =>
    idOf(
      [...this.byId.values()].find(
        style => childValue(style, 'w:name')?.toLowerCase() === name,
      ),
    ),
  );

  /** A style and those that it is based on, the most basic first. */
  chain(id) {
    const chain = [];
    let style = id && this.byId.get(id);
    while (style && !chain.includes(style)) {
      chain.unshift(style);
      style = this.byId.get(childValue(style, 'w:basedOn'));
    }
    return chain;
  }

  paragraphStyle = props =>
    valueOf(readProps(props)['w:pStyle']) ?? this.bodyStyle;

  /** A paragraph's properties by name, with all that it inherits. */
  paragraph = memoize(props =>
    cascade([
      ...[
        child(this.defaults, 'w:pPrDefault'),
        ...this.chain(this.paragraphStyle(props)),
      ].map(style => layerOf(style, 'w:pPr')),
      readProps(props),
    ]),
  );

  /** A run's properties by name, with all that it inherits. */
  run = memoize(
    (paragraphProps, runProps) =>
      cascade([
        ...[
          child(this.defaults, 'w:rPrDefault'),
          ...this.chain(this.paragraphStyle(paragraphProps)),
          ...this.chain(valueOf(readProps(runProps)['w:rStyle'])),
        ].map(style => layerOf(style, 'w:rPr')),
        readProps(runProps),
      ]),
    (paragraphProps, runProps) => `${paragraphProps}\0${runProps}`,
  );

  /** How a run is formatted, in the terms that `runChanges` takes. */
  runFormat(paragraphProps, runProps) {
    const run = this.run(paragraphProps, runProps);
    const unless = (none, value) => (value === none ? null : (value ?? null));
    return {
      bold: isOn(run['w:b']),
      italic: isOn(run['w:i']),
      underline: Boolean(unless('none', valueOf(run['w:u']))),
      size: pointsOf(valueOf(run['w:sz']), 2) || 10,
      color: unless('auto', valueOf(run['w:color'])),
      highlight: unless('none', valueOf(run['w:highlight'])),
    };
  }

  /** 1 to 9 for a heading, and 0 for body text. */
  headingLevel = memoize(props => {
    const name = childValue(
      this.byId.get(this.paragraphStyle(props)),
      'w:name',
    );
    const level =
      Number(/^heading (\d)$/i.exec(name)?.[1]) ||
      Number(valueOf(this.paragraph(props)['w:outlineLvl'])) + 1;
    return level <= 9 ? level : 0;
  });
}
