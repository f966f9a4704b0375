import Mustache from 'mustache';
import {parseXml} from '../xml/parse_xml';
import {descendants} from '../xml/query';
import {splice} from '../xml/splice';
import {escapeText} from '../xml/write_xml';
import {openDocx} from './open_docx';
import {Additions} from './write/additions';
import {writePicture} from './write/write_picture';
import {rezip} from './zip';

const SECTION_TAG = /^{{[#^/][\w.]+}}$/;
const TEXT_START = '<w:t xml:space="preserve">';
const TEXT_END = '</w:t>';

/** Edits that reduce each run, paragraph or row that holds only a section's tag to that tag. */
function baringSectionTags(element) {
  const [first, ...others] = descendants(element, 'w:t');
  return others.length === 0 && SECTION_TAG.test(first?.text)
    ? [{from: element.start, to: element.end, xml: first.text}]
    : element.children.flatMap(baringSectionTags);
}

// A value lands inside a w:t, so anything but text has to step out of it.
const besideText = xml => TEXT_END + xml + TEXT_START;

const textXml = text =>
  escapeText(text)
    .replaceAll('\n', besideText('<w:br/>'))
    .replaceAll('\t', ' ');

/**
 * Fills the Mustache tags in the body of a bundled .docx. A tag stands for text, or for
 * a picture: `{dataUrl, width, height, description}`, in points.
 */
export async function fillTemplate(bytes, content) {
  const file = await openDocx(bytes);
  const additions = new Additions(file);
  const escape = value =>
    value.dataUrl
      ? besideText(writePicture({attrs: value}, {...file, additions}))
      : textXml(value);
  const template = splice(
    file.source,
    baringSectionTags(parseXml(file.source)),
  );
  const filled = Mustache.render(template, content, {}, {escape});
  const parts = await additions.changedParts();
  parts.set(file.mainPart, filled.replaceAll(TEXT_START + TEXT_END, ''));
  return rezip(bytes, parts);
}
