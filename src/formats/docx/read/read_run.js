import {Mark} from 'prosemirror-model';
import {marks, nodes, schema} from '../../document/schema';
import {child, descendants, isOn, isTrue} from '../../xml/query';
import {elementXml, escapeText, tag} from '../../xml/write_xml';
import {fromSymbolFont, isSymbolFont} from '../symbol_fonts';
import {asShown, attributesOf, rangeOf} from './context';
import {followField} from './read_field';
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

const reference =
  kind =>
  (element, {noteCounts}) =>
    chip(element, {
      kind,
      detail: element.attrs['w:id'] ?? null,
      number: isTrue(element.attrs['w:customMarkFollows'])
        ? null
        : ++noteCounts[kind],
    });

const readTab = element => nodes.tab.create({xml: elementXml(element)});

function readBreak(element) {
  const type = element.attrs['w:type'];
  return nodes.break.create({
    xml: elementXml(element),
    kind: type === 'page' || type === 'column' ? type : 'line',
  });
}

const symbol = (element, character) =>
  nodes.symbol.create({xml: elementXml(element), character});

function readSymbol(element) {
  const character = String.fromCharCode(parseInt(element.attrs['w:char'], 16));
  return symbol(element, fromSymbolFont(element.attrs['w:font'], character));
}

/** Text in a font such as Wingdings stands for other characters than its own. */
const asSymbols = (text, font) =>
  Array.from(text, character =>
    nodes.symbol.create({
      xml: tag('w:t', {'xml:space': 'preserve'}, escapeText(character)),
      character: fromSymbolFont(font, character),
    }),
  );

function readRuby(element) {
  const base = descendants(child(element, 'w:rubyBase'), 'w:t');
  return chip(element, {shown: asShown(base.map(readText).filter(Boolean))});
}

function readInstruction(element, {fieldChip, fields}) {
  if (!fieldChip) {
    return marker(element);
  }
  if (fields.at(-1) === 'begun') {
    fields.splice(-1, 1, 'instruction');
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
  'w:sym': readSymbol,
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

/** What a run's own tag and props come to. Runs that are alike share the answer. */
function describeRun(run, {propsOf, knownRuns, styles}) {
  const settings = child(run, 'w:rPr');
  const props = propsOf(settings);
  const attributes = attributesOf(run, settings);
  const key = attributes + props;
  if (!knownRuns.has(key)) {
    const font = child(settings, 'w:rFonts')?.attrs['w:ascii'];
    knownRuns.set(key, {
      ownMarks: key ? [marks.run.create({props, attributes})] : Mark.none,
      symbolFont: isSymbolFont(font) && font,
      isHidden: isOn(styles.ownRun(props)['w:vanish']),
    });
  }
  return knownRuns.get(key);
}

export function readRun(run, around, context) {
  const {ownMarks, symbolFont, isHidden} = describeRun(run, context);
  const markSet = around.length > 0 ? [...around, ...ownMarks] : ownMarks;
  const content = [];
  for (const element of run.children) {
    const read = (HANDLERS[element.name] ?? marker)(element, context);
    // Nobody can mean to delete what they cannot see, so hidden content is a marker.
    const node = read && isHidden ? marker(element) : read;
    if (node && !context.fields.includes('instruction')) {
      const pieces =
        symbolFont && node.isText ? asSymbols(node.text, symbolFont) : [node];
      pieces.forEach(piece => content.push(piece.mark(markSet)));
    }
  }
  return content;
}
