import {TextSelection} from 'prosemirror-state';
import {buildText} from '../../formats/document/build';
import {isKept, isSectionBreak} from '../../formats/document/chips';
import {runPropsOf, withRunProps} from '../../formats/document/runs';
import {marks} from '../../formats/document/schema';
import {changeProps} from '../../formats/docx/props';
import {runChanges} from '../../formats/docx/run_format';
import {fileOf} from '../plugins/opened_file';
import {mapInlines, mapParagraphs} from '../transforms/map_range';
import {undoStep} from './edit_command';
import {insertInline, NO_LINK_FORMAT} from './typing';

const linkOn = node => node && marks.link.isInSet(node.marks);

/** The link that the selection starts in or the caret touches, as `{mark, from, to}`. */
export function linkAt({selection: {$from, empty, to: selectionEnd}}) {
  const {parent} = $from;
  const index =
    linkOn($from.nodeAfter) || !empty ? $from.index() : $from.indexAfter() - 1;
  const mark = linkOn(parent.maybeChild(index));
  if (!mark) {
    return null;
  }
  const edge = (at, step) =>
    linkOn(parent.maybeChild(at + step))?.eq(mark) ? edge(at + step, step) : at;
  const to = $from.posAtIndex(edge(index, 1) + 1);
  return selectionEnd <= to
    ? {mark, from: $from.posAtIndex(edge(index, -1)), to}
    : null;
}

/** How links look in a file: by its own style if it has one. */
export function linkFormat(styles) {
  const style = styles.idNamed('hyperlink');
  return style ? {style} : {color: '0563C1', underline: true};
}

const formatted = (markSet, format) =>
  withRunProps(
    markSet,
    changeProps('w:rPr', runPropsOf(markSet), runChanges(format)),
  );

const remark = (tr, range, relink, format) =>
  mapParagraphs(tr, range, (paragraph, from, to) =>
    mapInlines(paragraph, from, to, node => {
      const markSet = isSectionBreak(node) ? node.marks : relink(node.marks);
      return node.mark(isKept(node) ? markSet : formatted(markSet, format));
    }),
  );

/** The text and address that the link form starts from. */
export function linkDraft(state) {
  const link = linkAt(state);
  const {from, to} = link ?? state.selection;
  return {
    href: link?.mark.attrs.href ?? '',
    text: state.doc.textBetween(from, to, ' '),
    isLink: Boolean(link),
  };
}

export const setLink = ({href, text}) =>
  undoStep((tr, state) => {
    const existing = linkAt(state);
    const range = existing ?? tr.selection;
    const link =
      existing?.mark.attrs.href === href
        ? existing.mark
        : marks.link.create({href});
    const format = existing ? {} : linkFormat(fileOf(state).styles);
    if (range.from < range.to && text === linkDraft(state).text) {
      return remark(tr, range, markSet => link.addToSet(markSet), format);
    }
    if (existing) {
      tr.setSelection(
        TextSelection.create(tr.doc, range.from, range.to),
      ).setStoredMarks(tr.doc.nodeAt(range.from).marks);
    }
    return insertInline(tr, markSet =>
      buildText(text || href, formatted(link.addToSet(markSet), format)),
    );
  });

export const removeLink = undoStep((tr, state) => {
  const link = linkAt(state);
  return (
    link &&
    remark(
      tr,
      link,
      markSet => marks.link.removeFromSet(markSet),
      NO_LINK_FORMAT,
    )
  );
});
