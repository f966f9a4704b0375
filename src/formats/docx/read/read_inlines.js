import {Mark} from 'prosemirror-model';
import {isMarker} from '../../document/chips';
import {marks, nodes, schema} from '../../document/schema';
import {child, descendants} from '../../xml/query';
import {asShown, rangeOf} from './context';
import {buttonLabel} from './read_field';
import {readRun} from './read_run';

const tagsOf = (element, {source}) => {
  const [first] = element.children;
  const contentStart = first?.name.endsWith('Pr')
    ? first.end
    : element.contentStart;
  return {
    start: element.start,
    open: source.slice(element.start, contentStart),
    close: source.slice(element.contentEnd, element.end),
  };
};

const marker = (element, around) => [
  nodes.marker.create({sourceXmlRef: rangeOf(element)}, null, around),
];

const chip = (element, around, {shown, ...attrs}) => [
  nodes.chip.create(
    {sourceXmlRef: rangeOf(element), shown: asShown(shown), ...attrs},
    null,
    around,
  ),
];

function readEnclosed(element, mark, around, context) {
  const content = readInlines(element.children, mark.addToSet(around), context);
  return content.length > 0 ? content : marker(element, around);
}

function readLink(element, around, context) {
  const link = marks.link.create({
    tags: tagsOf(element, context),
    href: context.relationships.get(element.attrs['r:id'])?.url ?? null,
    anchor: element.attrs['w:anchor'] ?? null,
  });
  return marks.link.isInSet(around)
    ? readEnclosure(element, around, context)
    : readEnclosed(element, link, around, context);
}

function readEnclosure(element, around, context) {
  const enclosure = marks.enclosure.create({tags: tagsOf(element, context)});
  return readEnclosed(element, enclosure, around, context);
}

const locked =
  (kind, contentOf = element => element) =>
  (element, around, context) =>
    chip(element, around, {
      kind,
      detail: element.attrs['w:instr']?.trim() ?? null,
      shown: readInlines(
        contentOf(element)?.children ?? [],
        Mark.none,
        context,
      ),
    });

function readEquation(element, around) {
  const text = descendants(element, 'm:t')
    .map(piece => piece.text)
    .join('');
  const shown = text ? [schema.text(text)] : [];
  return chip(element, around, {kind: 'equation', shown});
}

function readUnknown(element, around, context) {
  const runs = descendants(child(element, 'mc:Choice') ?? element, 'w:r');
  const shown = readInlines(runs, Mark.none, context);
  return shown.length > 0
    ? chip(element, around, {kind: 'unknown', shown})
    : marker(element, around);
}

const nothing = () => [];

const HANDLERS = {
  'w:r': readRun,
  'w:hyperlink': readLink,
  'w:smartTag': readEnclosure,
  'w:customXml': readEnclosure,
  'w:dir': readEnclosure,
  'w:bdo': readEnclosure,
  'w:fldSimple': locked('field'),
  'w:sdt': locked('control', element => child(element, 'w:sdtContent')),
  'w:ins': locked('insertion'),
  'w:moveTo': locked('insertion'),
  'w:del': locked('deletion'),
  'w:moveFrom': locked('deletion'),
  'm:oMath': readEquation,
  'm:oMathPara': readEquation,
  'w:pPr': nothing,
  'w:smartTagPr': nothing,
  'w:customXmlPr': nothing,
  // Word's spelling marks are a cache, which an edit makes stale.
  'w:proofErr': nothing,
};

const readInline = (element, around, context) =>
  (HANDLERS[element.name] ?? readUnknown)(element, around, context);

const startsField = (element, {fieldChip, fields}) =>
  !fieldChip &&
  (fields.length > 0
    ? HANDLERS[element.name] !== nothing && element.children.length > 0
    : element.name === 'w:r' && child(element, 'w:fldChar'));

/** Reads a paragraph's content. A complex field, or its share of one, becomes one chip. */
export function readInlines(elements, around, context) {
  const content = [];
  for (let index = 0; index < elements.length;) {
    if (startsField(elements[index], context)) {
      const {start} = elements[index];
      const field = {instruction: ''};
      const inside = {...context, fieldChip: field};
      const shown = [];
      do {
        shown.push(...readInline(elements[index++], Mark.none, inside));
      } while (context.fields.length > 0 && index < elements.length);
      const ownText = field.formValue ?? buttonLabel(field.instruction);
      if (ownText && shown.every(isMarker)) {
        shown.push(schema.text(ownText));
      }
      const {end} = elements[index - 1];
      const detail = field.instruction.trim();
      content.push(
        ...chip({start, end}, around, {kind: 'field', detail, shown}),
      );
    } else {
      content.push(...readInline(elements[index++], around, context));
    }
  }
  return content;
}
