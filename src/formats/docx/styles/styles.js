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
import {readProps} from '../props';
import {pointsOf} from '../units';
import {BUILT_IN_STYLES} from './built_in_styles';
import {cascade, layersOf, reversing} from './cascade';
import {kindOfLevel, Numbering} from './numbering';
import {Theme} from './theme';

const idOf = style => style?.attrs['w:styleId'];

const unless = (none, value) => (value === none ? null : (value ?? null));

/** A file's styles, and what they make of a paragraph's or a run's props. */
export class Styles {
  /** Takes the roots of the parts that a file has. */
  constructor({styles, numbering, theme} = {}) {
    const own = childrenNamed(styles, 'w:style').filter(idOf);
    const defaultOf = type =>
      idOf(
        own.find(
          ({attrs}) => attrs['w:type'] === type && isTrue(attrs['w:default']),
        ),
      );
    this.numbering = new Numbering(numbering);
    this.theme = new Theme(theme);
    this.defaults = child(styles, 'w:docDefaults')?.children ?? [];
    this.ownIds = new Set(own.map(idOf));
    this.bodyStyle = defaultOf('paragraph');
    this.tableStyle = defaultOf('table');
    const builtIn = [...BUILT_IN_STYLES]
      .filter(([id]) => !this.ownIds.has(id))
      .map(([, xml]) => parseXml(xml(this.bodyStyle)));
    this.byId = new Map(
      [...own, ...builtIn].map(style => [idOf(style), style]),
    );
  }

  nameOf = id => childValue(this.byId.get(id), 'w:name')?.toLowerCase();

  /** The id of a style such as "heading 1". Ids differ by language; names do not. */
  idNamed = memoize(name =>
    [...this.byId.keys()].find(id => this.nameOf(id) === name),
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

  paragraphStyle(props) {
    const id = valueOf(readProps(props)['w:pStyle']);
    return id && this.byId.has(id) ? id : this.bodyStyle;
  }

  /** All that a paragraph inherits from. `tableStyles` are those of the cell that it is in. */
  inherited = (props, tableStyles = []) => [
    ...this.defaults,
    ...tableStyles,
    ...this.chain(this.paragraphStyle(props)),
  ];

  /** A paragraph's properties by name, apart from what its table and its list add. */
  paragraph = memoize(props =>
    cascade([...layersOf(this.inherited(props), 'w:pPr'), readProps(props)]),
  );

  /** What a run says for itself, through its character style or directly. */
  ownRun = memoize(props =>
    cascade([
      reversing(
        cascade(
          layersOf(this.chain(valueOf(readProps(props)['w:rStyle'])), 'w:rPr'),
        ),
      ),
      readProps(props),
    ]),
  );

  /** A run's properties by name, with all that it inherits. */
  run = memoize(
    (paragraphProps, runProps) =>
      cascade([
        ...layersOf(this.inherited(paragraphProps), 'w:rPr'),
        this.ownRun(runProps),
      ]),
    (paragraphProps, runProps) => `${paragraphProps}\0${runProps}`,
  );

  /** How a run is formatted, in the terms that `runChanges` takes. */
  runFormat(paragraphProps, runProps) {
    const run = this.run(paragraphProps, runProps);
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
    const name = this.nameOf(this.paragraphStyle(props));
    const level =
      Number(/^heading (\d)$/.exec(name)?.[1]) ||
      Number(valueOf(this.paragraph(props)['w:outlineLvl'])) + 1;
    return level <= 9 ? level : 0;
  });

  /** A paragraph's place in a list, as `{list, depth, level, kind}`, if it is in one. */
  listItem({props, newList}) {
    const settings = this.paragraph(props)['w:numPr'];
    const list =
      settings && this.numbering.list(childValue(settings, 'w:numId'), newList);
    if (!list) {
      return null;
    }
    const style = this.paragraphStyle(props);
    const styleDepth = list.levels.findIndex(
      level => style && level?.style === style,
    );
    const depth = Number(
      childValue(settings, 'w:ilvl') ?? Math.max(styleDepth, 0),
    );
    const level = list.levels[depth];
    return level ? {list, depth, level, kind: kindOfLevel(level)} : null;
  }
}
