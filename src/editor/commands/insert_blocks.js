import {Fragment} from 'prosemirror-model';
import {
  buildParagraph,
  buildText,
  freshCopy,
} from '../../formats/document/build';
import {isMarker} from '../../formats/document/chips';
import {withAttrs} from '../../formats/document/schema';
import {caretNear, makeRoom} from '../transforms/delete_around';
import {blockBeside} from '../transforms/positions';
import {typeText, typingMarks} from './typing';

const isBlank = fragment => fragment.content.every(isMarker);

const lookOf = ({attrs: {props, newList}}) => ({props, newList});

/**
 * Puts blocks in place of the selection. As in Word, the first paragraph runs on from the
 * text before the caret and the last into the text after it, unless they are to stand `apart`.
 */
export function insertBlocks(tr, newBlocks, {apart = false} = {}) {
  const {$from} = makeRoom(tr).selection;
  const paragraph = $from.parent;
  const before = paragraph.content.cut(0, $from.parentOffset);
  const after = paragraph.content.cut($from.parentOffset);
  const blocks = newBlocks.map(block =>
    withAttrs(block, {wrapper: paragraph.attrs.wrapper}),
  );

  const [first] = blocks;
  if (first.isTextblock && (!apart || isBlank(paragraph.content))) {
    const takesLook =
      isBlank(before) &&
      (apart || first.attrs.props) &&
      (blocks.length > 1 || isBlank(after));
    blocks[0] = withAttrs(paragraph, takesLook && lookOf(first)).copy(
      before.append(first.content),
    );
  } else if (
    before.size > 0 ||
    (!first.isTextblock && blockBeside($from, -1).node?.isTextblock === false)
  ) {
    blocks.unshift(paragraph.copy(before));
  }

  const last = blocks.at(-1);
  const isUsed = blocks[0].attrs.id === paragraph.attrs.id;
  if (last.isTextblock && (!apart || isBlank(after))) {
    const keepsLook = blocks.length === 1 || isBlank(after);
    blocks[blocks.length - 1] = withAttrs(
      last,
      !keepsLook && lookOf(paragraph),
    ).copy(last.content.append(after));
  } else if (isUsed) {
    const rest = isBlank(after)
      ? withAttrs(buildParagraph(), {wrapper: paragraph.attrs.wrapper})
      : freshCopy(paragraph);
    blocks.push(rest.copy(after));
  } else {
    blocks.push(paragraph);
  }

  const content = Fragment.fromArray(blocks);
  tr.replaceWith($from.before(), $from.after(), content);
  return tr
    .setSelection(
      caretNear(tr.doc, $from.before() + content.size - after.size - 1),
    )
    .scrollIntoView();
}

/** Types text that may have several lines, each a paragraph like the one at the caret. */
export function insertLines(tr, text) {
  const lines = text.split(/\r\n?|\n/);
  if (lines.length === 1) {
    return typeText(tr, text);
  }
  const markSet = typingMarks(tr);
  const paragraph = makeRoom(tr).selection.$from.parent;
  return insertBlocks(
    tr,
    lines.map(line => freshCopy(paragraph, buildText(line, markSet))),
  );
}
