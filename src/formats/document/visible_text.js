import {readProps} from '../docx/props';
import {isOn} from '../xml/query';
import {isChip, shownContent} from './chips';
import {runPropsOf} from './runs';

const isHidden = node => isOn(readProps(runPropsOf(node.marks))['w:vanish']);

const ATOM_TEXT = {tab: '\t', break: '\n'};

const fragmentText = fragment =>
  fragment.content
    .map(visibleText)
    .join(fragment.firstChild?.isBlock ? '\n' : '');

/** What a reader sees of any node: chips' text too, but nothing hidden or deleted. */
export function visibleText(node) {
  if (isHidden(node) || node.attrs.kind === 'deletion') {
    return '';
  }
  if (isChip(node)) {
    return fragmentText(shownContent(node));
  }
  return (
    node.text ??
    node.attrs.character ??
    ATOM_TEXT[node.type.name] ??
    fragmentText(node.content)
  );
}
