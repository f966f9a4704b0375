import {readProps} from '../docx/props';
import {contentXml} from '../xml/write_xml';
import {marks} from './schema';

export const runPropsOf = markSet =>
  marks.run.isInSet(markSet)?.attrs.props ?? '';

/** The mark set with other run props. Text with nothing to carry has no run mark. */
export function withRunProps(markSet, props) {
  const attributes = marks.run.isInSet(markSet)?.attrs.attributes ?? '';
  return props || attributes
    ? marks.run.create({props, attributes}).addToSet(markSet)
    : marks.run.removeFromSet(markSet);
}

/** The run props of the ¶ itself, which a list label and text typed in an empty paragraph take. */
export function paragraphMarkProps(paragraphProps) {
  const element = readProps(paragraphProps)['w:rPr'];
  return element ? contentXml(element) : '';
}
