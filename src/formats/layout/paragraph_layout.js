import memoize from 'lodash-es/memoize';
import pick from 'lodash-es/pick';
import {paragraphMarkProps, runPropsOf} from '../document/runs';
import {readProps} from '../docx/props';
import {cascade, layersOf} from '../docx/styles/cascade';
import {isOn} from '../xml/query';
import {elementXml} from '../xml/write_xml';
import {css} from './css';
import {paragraphStyle} from './paragraph_style';
import {runStyle} from './run_style';

// These act on a box, so on a paragraph they would not mean what they mean on its text.
const ONLY_FOR_RUNS = {
  'w:vanish': null,
  'w:vertAlign': null,
  'w:highlight': null,
  'w:shd': null,
};

/** How paragraphs look in one setting: the body, or a cell under some `tableStyles`. */
export class ParagraphLayout {
  constructor(styles, tableStyles = []) {
    this.styles = styles;
    this.tableStyles = tableStyles;
  }

  /** A paragraph's properties by name. A list's indents yield to whoever applied the list. */
  properties(attrs) {
    const own = readProps(attrs.props);
    const inherited = layersOf(
      this.styles.inherited(attrs.props, this.tableStyles),
      'w:pPr',
    );
    const layers = [...inherited, own];
    const listedAt = layers.map(layer => 'w:numPr' in layer).lastIndexOf(true);
    layers.splice(
      listedAt,
      0,
      ...layersOf([this.styles.listItem(attrs)?.level.element], 'w:pPr'),
    );
    return cascade(layers);
  }

  labelStyle(attrs) {
    const {styles} = this;
    const level = styles.listItem(attrs)?.level.element;
    const mark = styles.ownRun(paragraphMarkProps(attrs.props));
    const style = level
      ? runStyle(cascade([mark, ...layersOf([level], 'w:rPr')]), styles.theme)
      : {};
    return {
      '--label-size': style['--size'],
      '--label-ink': style['--ink'],
      '--label-weight': style['font-weight'],
      '--label-style': style['font-style'],
    };
  }

  shared = memoize(
    attrs => {
      const {styles} = this;
      const properties = this.properties(attrs);
      const run = cascade(
        layersOf(styles.inherited(attrs.props, this.tableStyles), 'w:rPr'),
      );
      const level = styles.headingLevel(attrs.props);
      return {
        properties,
        box:
          properties['w:pBdr'] &&
          [properties['w:pBdr'], properties['w:ind']]
            .filter(Boolean)
            .map(elementXml)
            .join(),
        styleId: styles.paragraphStyle(attrs.props),
        attributes: {
          dir: isOn(properties['w:bidi']) ? 'rtl' : 'ltr',
          ...(level > 0 && {role: 'heading', 'aria-level': String(level)}),
        },
        style: css({
          ...runStyle({...run, ...ONLY_FOR_RUNS}, styles.theme),
          '--reversed-bold': isOn(run['w:b']) && 'normal',
          '--reversed-italic': isOn(run['w:i']) && 'normal',
          ...paragraphStyle(properties, styles.theme),
          ...this.labelStyle(attrs),
        }),
      };
    },
    ({props, newList}) => (newList ? newList + props : props),
  );

  /**
   * Word sizes a line by the text in it, and CSS by its paragraph too. So a paragraph
   * whose text all has its own size or font takes that of its first.
   */
  strut({attrs, children}) {
    const {styles} = this;
    const texts = children
      .filter(node => node.isText)
      .map(node => runPropsOf(node.marks));
    const runs = (
      texts.length > 0 ? texts : [paragraphMarkProps(attrs.props)]
    ).map(props => styles.ownRun(props));
    const common = ['w:sz', 'w:rFonts'].filter(name =>
      runs.every(run => run[name]),
    );
    return css({
      ...(common.length > 0 && runStyle(pick(runs[0], common), styles.theme)),
      // CSS gives text no way to cancel its paragraph's underline.
      'text-decoration-line': runs.every(run => run['w:u']) && 'none',
    });
  }

  /** The HTML attributes for a paragraph, given the blocks on either side and its list label. */
  attributes(paragraph, {previous, next, label}) {
    const {properties, styleId, box, attributes, style} = this.shared(
      paragraph.attrs,
    );
    const closesUpTo = block =>
      isOn(properties['w:contextualSpacing']) &&
      block?.isTextblock &&
      this.shared(block.attrs).styleId === styleId;
    // Paragraphs with the same borders and indents share one box.
    const sharesBoxWith = block =>
      box && block?.isTextblock && this.shared(block.attrs).box === box;
    const neighbourly = css({
      '--before': closesUpTo(previous) && '0',
      '--after': closesUpTo(next) && '0',
      'border-top': sharesBoxWith(previous) && 'none',
      'border-bottom': sharesBoxWith(next) && 'none',
    });
    return {
      ...attributes,
      'data-label': label,
      style: style + this.strut(paragraph) + neighbourly,
    };
  }
}
