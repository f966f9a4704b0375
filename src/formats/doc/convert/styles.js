import {tag} from '../../xml/write_xml';
import {u16} from '../read/bytes';
import {operandOf} from '../read/sprms';
import {paragraphProperties} from './paragraph_properties';
import {around, propertiesXml, sortedXml} from './properties';
import {runProperties} from './run_properties';

const STYLE_SPRMS = {paragraph: 0x4600, character: 0x4a30};
const DEFAULT_INDEXES = {paragraph: 0, character: 10};

/** A .doc names its headings in the author's language, and a .docx in English. */
function identityOf({builtIn, name}, index) {
  if (index === 0) {
    return {id: 'Normal', name: 'Normal'};
  }
  return builtIn >= 1 && builtIn <= 9
    ? {id: `Heading${builtIn}`, name: `heading ${builtIn}`}
    : {id: `Style${index}`, name: name.split(',')[0] || `Style ${index}`};
}

export const reference = style => style && {val: style.id};

/** A file's styles, and the props of the paragraphs and runs that use them. */
export class StyleConverter {
  runs = new Map();

  constructor({styles, fonts, defaultFonts}) {
    this.fonts = fonts;
    this.defaultFonts = defaultFonts;
    this.styles = styles.map(
      (style, index) =>
        style && {
          ...style,
          ...identityOf(style, index),
          isDefault: index === DEFAULT_INDEXES[style.type],
        },
    );
  }

  styleAt = (index, type) =>
    this.styles[index]?.type === type ? this.styles[index] : undefined;

  /** The 'paragraph' or 'character' style that some sprms choose. */
  styleIn(sprms, type) {
    const operand = operandOf(sprms, STYLE_SPRMS[type]);
    return operand && this.styleAt(u16(operand), type);
  }

  /** A style's `own` run properties, and `all` with those that it inherits. */
  runOf(style) {
    if (!this.runs.has(style)) {
      // Set first, since a damaged style may be based on itself.
      this.runs.set(style, {own: {}, all: {}});
      if (style) {
        const {all} = this.runOf(this.styleAt(style.basedOn, style.type));
        const own = runProperties(
          style.run,
          this.fonts,
          name => all[name]?.val,
        );
        this.runs.set(style, {own, all: {...all, ...own}});
      }
    }
    return this.runs.get(style);
  }

  paragraphProps(sprms) {
    const style = this.styleIn(sprms, 'paragraph');
    return sortedXml('w:pPr', {
      ...(style?.isDefault === false && {pStyle: reference(style)}),
      ...paragraphProperties(sprms),
    });
  }

  runProps(sprms, paragraphStyle) {
    const style = this.styleIn(sprms, 'character');
    const isOnIn = (one, name) => Boolean(this.runOf(one).all[name]?.val);
    return sortedXml('w:rPr', {
      ...(style?.isDefault === false && {rStyle: reference(style)}),
      ...runProperties(
        sprms,
        this.fonts,
        name => isOnIn(paragraphStyle, name) !== isOnIn(style, name),
      ),
    });
  }

  styleXml(style) {
    const {id, name, type, isDefault, basedOn, next, paragraph} = style;
    return tag(
      'w:style',
      {'w:type': type, 'w:default': isDefault ? 1 : null, 'w:styleId': id},
      propertiesXml({
        name: {val: name},
        basedOn: reference(this.styleAt(basedOn, type)),
        next: type === 'paragraph' && reference(this.styleAt(next, type)),
        qFormat: !id.startsWith('Style') && {},
      }) +
        around('w:pPr', sortedXml('w:pPr', paragraphProperties(paragraph))) +
        around('w:rPr', sortedXml('w:rPr', this.runOf(style).own)),
    );
  }

  /** The content of the styles part. */
  xml() {
    const [ascii, eastAsia, hAnsi] = this.defaultFonts.map(
      index => this.fonts[index],
    );
    const docDefaults = {
      rPrDefault: {rPr: {rFonts: {ascii, eastAsia, hAnsi}, sz: {val: 20}}},
      pPrDefault: {},
    };
    const styles = this.styles.filter(Boolean);
    return (
      propertiesXml({docDefaults}) +
      styles.map(style => this.styleXml(style)).join('')
    );
  }
}
