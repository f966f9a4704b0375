import {marks, nodes, schema} from '../../document/schema';
import {child, descendants} from '../../xml/query';
import {elementXml} from '../../xml/write_xml';
import {asShown, attributesOf, rangeOf} from './context';
import {readGraphic} from './read_graphic';

function readText({attrs, text}) {
  const kept =
    attrs['xml:space'] === 'preserve'
      ? text
      : text.replace(/^[ \t\r\n]+|[ \t\r\n]+$/g, '');
  return kept && schema.text(kept);
}

const marker = element =>
  nodes.marker.create({sourceXmlRef: rangeOf(element), inRun: true});

const chip = (element, attrs) =>
  nodes.chip.create({sourceXmlRef: rangeOf(element), inRun: true, ...attrs});

const reference = kind => element =>
  chip(element, {kind, detail: element.attrs['w:id'] ?? null});

const readTab = element => nodes.tab.create({xml: elementXml(element)});

function readBreak(element) {
  const type = element.attrs['w:type'];
  return nodes.break.create({
    xml: elementXml(element),
    kind: type === 'page' || type === 'column' ? type : 'line',
  });
}

const symbol = (element, character) =>
  nodes.symbol.create({
    xml: elementXml(element),
    character,
    font: element.attrs['w:font'] ?? null,
  });

function readRuby(element) {
  const base = descendants(child(element, 'w:rubyBase'), 'w:t');
  return chip(element, {shown: asShown(base.map(readText).filter(Boolean))});
}

function followField({attrs}, {fields}) {
  const type = attrs['w:fldCharType'];
  if (type === 'begin') {
    fields.push('instruction');
  } else if (fields.pop() && type === 'separate') {
    fields.push('result');
  }
}

function readInstruction(element, {fieldChip}) {
  if (!fieldChip) {
    return marker(element);
  }
  fieldChip.instruction += element.text;
}

const nothing = () => null;

const HANDLERS = {
  'w:t': readText,
  'w:delText': readText,
  'w:tab': readTab,
  'w:ptab': readTab,
  'w:br': readBreak,
  'w:cr': readBreak,
  'w:sym': element =>
    symbol(element, String.fromCharCode(parseInt(element.attrs['w:char'], 16))),
  'w:noBreakHyphen': element => symbol(element, '\u2011'),
  'w:softHyphen': element => symbol(element, '\u00ad'),
  'w:drawing': readGraphic,
  'w:pict': readGraphic,
  'w:object': readGraphic,
  'mc:AlternateContent': readGraphic,
  'w:footnoteReference': reference('footnote'),
  'w:endnoteReference': reference('endnote'),
  'w:commentReference': reference('comment'),
  'w:ruby': readRuby,
  'w:fldChar': followField,
  'w:instrText': readInstruction,
  'w:rPr': nothing,
  // Where Word last broke the page is a cache, which an edit makes stale.
  'w:lastRenderedPageBreak': nothing,
};

function marksOf(run, around, {propsOf, runMarks}) {
  const settings = child(run, 'w:rPr');
  const props = propsOf(settings);
  const attributes = attributesOf(run, settings);
  const key = attributes + props;
  if (!key) {
    return around;
  }
  if (!runMarks.has(key)) {
    runMarks.set(key, [marks.run.create({props, attributes})]);
  }
  const own = runMarks.get(key);
  return around.length > 0 ? [...around, ...own] : own;
}

export function readRun(run, around, context) {
  const markSet = marksOf(run, around, context);
  const content = [];
  for (const element of run.children) {
    const node = (HANDLERS[element.name] ?? marker)(element, context);
    if (node && !context.fields.includes('instruction')) {
      content.push(node.mark(markSet));
    }
  }
  return content;
}
