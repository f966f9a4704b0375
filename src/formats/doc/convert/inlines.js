import {tag} from '../../xml/write_xml';
import {u16, u32} from '../read/bytes';
import {readInlinePicture} from '../read/shapes';
import {isSet, operandOf} from '../read/sprms';
import {
  CHARACTER_XML,
  NOTE_NUMBER,
  PICTURE,
  SHAPE_ANCHOR,
  symbolXml,
  textXml,
} from './characters';
import {Fields} from './fields';
import {around} from './properties';
import {isDeleted} from './revisions';

const IS_SPECIAL = 0x0855;
const DATA_LOCATION = 0x6a03;
const SYMBOL = 0x6a09;

const CONTROL_OR_TEXT = /[^ -\uffff]|[ -\uffff]+/g;
const FIELD_MARKS = {'\x13': 'begin', '\x14': 'beginResult', '\x15': 'end'};

function dataLocationOf(sprms) {
  const operand = operandOf(sprms, DATA_LOCATION);
  return operand && u32(operand);
}

/** Writes what is inside the paragraphs of one story, which must come in order. */
export class InlineWriter {
  /** The text boxes that were anchored in what has been written. */
  textBoxes = [];

  constructor(context) {
    this.context = context;
    this.fields = new Fields(context.doc.data);
  }

  shapeXml(shape) {
    const {doc, part, leftOut} = this.context;
    if (shape.image) {
      return part.pictureXml(shape);
    }
    if (doc.textBoxes[shape.textNumber - 1]) {
      this.textBoxes.push(doc.textBoxes[shape.textNumber - 1]);
    }
    leftOut.add(shape.imageNumber ? 'some pictures' : 'drawings');
    return '';
  }

  /** The content of a run, for some text or for one control character. */
  contentXml(text, position, sprms) {
    const {doc, noteKind} = this.context;
    const symbol = isSet(sprms, IS_SPECIAL) && operandOf(sprms, SYMBOL);
    const dataAt = dataLocationOf(sprms);
    if (Object.hasOwn(FIELD_MARKS, text)) {
      return this.fields[FIELD_MARKS[text]]() ?? '';
    }
    if (this.fields.isInInstruction) {
      this.fields.addInstruction(text, text === PICTURE ? dataAt : null);
      return '';
    }
    if (text === PICTURE && dataAt !== undefined) {
      return this.shapeXml(readInlinePicture(doc, dataAt));
    }
    if (text === SHAPE_ANCHOR) {
      const shapes = doc.shapes.get(position) ?? [{}];
      return shapes.map(shape => this.shapeXml(shape)).join('');
    }
    if (text === NOTE_NUMBER && noteKind) {
      return tag(`w:${noteKind}Ref`);
    }
    if (Object.hasOwn(CHARACTER_XML, text)) {
      return CHARACTER_XML[text];
    }
    return symbol
      ? symbolXml(u16(symbol, 2), doc.fonts[u16(symbol)]).repeat(text.length)
      : textXml(text, isDeleted(sprms) ? 'w:delText' : 'w:t');
  }

  noteReferenceXml(text, position) {
    const note = this.context.doc.notes.get(position);
    return note
      ? tag(`w:${note.kind}Reference`, {
          'w:customMarkFollows': text === NOTE_NUMBER ? null : 1,
          'w:id': note.id,
        })
      : '';
  }

  linkXml({link, xml}) {
    if (!link?.url && !link?.anchor) {
      return xml;
    }
    const target = {
      'r:id': link.url ? this.context.part.linkTo(link.url) : null,
      'w:anchor': link.anchor,
    };
    return tag('w:hyperlink', target, xml);
  }

  /** The runs from `start` to `end`, in a paragraph of some style. */
  xml(start, end, paragraphStyle) {
    const {doc, styles, revisions} = this.context;
    const stretches = [{xml: ''}];
    for (let at = start; at < end;) {
      const {sprms, end: runEnd} = doc.runAt(at);
      const run = doc.text.slice(at, Math.min(runEnd, end));
      const props = around('w:rPr', styles.runProps(sprms, paragraphStyle));
      for (const text of run.match(CONTROL_OR_TEXT)) {
        const content =
          this.noteReferenceXml(text, at) + this.contentXml(text, at, sprms);
        if (content) {
          const {link} = this.fields;
          if (link !== stretches.at(-1).link) {
            stretches.push({link, xml: ''});
          }
          stretches.at(-1).xml += revisions.around(
            sprms,
            tag('w:r', {}, props + content),
          );
        }
        at += text.length;
      }
    }
    return stretches.map(stretch => this.linkXml(stretch)).join('');
  }
}
