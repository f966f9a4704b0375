import {isSectionBreak} from '../document/chips';
import {blocksOf} from '../document/groups';
import {font} from '../layout/fonts';
import {ListCounter} from '../layout/list_counter';
import {parseXml} from '../xml/parse_xml';
import {child, isOn} from '../xml/query';
import {tag} from '../xml/write_xml';
import {Notes} from './notes';
import {pageBorders, pageColor} from './page_decoration';
import {PrintRenderer} from './print_renderer';
import {runningTextReader} from './running_text';
import {sectionSetup} from './section_setup';
import {tabIntervalOf} from './tab_stops';

// Plain text is often lined up with spaces. At 10 pt, 80 characters fit on a line.
const PLAIN_TEXT = {...font('Courier'), '--bidi': 'plaintext'};
const PLAIN_TEXT_TAB = 48;

/** A document's sections as `{element, blocks}`. Each ends with its w:sectPr. */
function splitSections(doc, body) {
  const sections = [{blocks: []}];
  for (const block of blocksOf(doc)) {
    sections.at(-1).blocks.push(block);
    const chip = block.children.find(isSectionBreak);
    if (chip) {
      sections.at(-1).element = parseXml(
        tag('w:sectPr', {}, chip.attrs.detail),
      );
      sections.push({blocks: []});
    }
  }
  sections.at(-1).element = child(body, 'w:sectPr');
  return sections.filter(({blocks}) => blocks.length > 0);
}

/** The printout of a Word file, or of plain text, which is one with no styles or parts. */
export async function wordPrintout(file, doc, pageSize) {
  const {styles, settings, isPlainText} = file;
  const notes = await Notes.read(file);
  const renderer = new PrintRenderer(styles, file, notes);
  const labels = new ListCounter(styles).labelsIn(doc);
  const readRunningText = runningTextReader(file);

  function* render(blocks, isLast) {
    yield* renderer.pieces(blocks, {layout: renderer.bodyLayout, labels});
    if (isLast) {
      yield* notes.endnotes();
    }
  }

  const found = splitSections(doc, file.body);
  const sections = [];
  for (const {element, blocks} of found) {
    const setup = sectionSetup(element, pageSize);
    sections.push({
      setup: {
        ...setup,
        isMirrored: isOn(child(settings, 'w:mirrorMargins')),
        tabInterval: isPlainText ? PLAIN_TEXT_TAB : tabIntervalOf(settings),
      },
      blocks: render(blocks, blocks === found.at(-1).blocks),
      borders: pageBorders(element, setup, styles.theme),
      ...(await readRunningText(element)),
    });
  }
  return {
    sections,
    footnote: id => notes.html('footnote', id),
    progress: () => Math.min(renderer.sizeWritten / doc.nodeSize, 1),
    pageStyle: isPlainText ? PLAIN_TEXT : pageColor(file),
  };
}
