import {buildParagraph, freshCopy} from '../../formats/document/build';
import {isMarker, isSectionBreak} from '../../formats/document/chips';
import {runPropsOf} from '../../formats/document/runs';
import {nodes, withAttrs} from '../../formats/document/schema';
import {childValue} from '../../formats/xml/query';
import {tag} from '../../formats/xml/write_xml';
import {fileOf} from '../plugins/opened_file';
import {caretNear, makeRoom} from '../transforms/delete_around';
import {blockBeside} from '../transforms/positions';
import {command} from './edit_command';
import {shiftItem} from './lists';
import {changeParagraphs, withProps} from './paragraph_format';
import {typingMarks} from './typing';

const isBlank = fragment =>
  fragment.content.every(node => isMarker(node) || isSectionBreak(node));

/** The empty paragraph that follows one: in the next style if it names one, or else like it. */
function follower(paragraph, runProps, styles) {
  const {props, wrapper} = paragraph.attrs;
  const style = styles.paragraphStyle(props);
  const named = childValue(styles.byId.get(style), 'w:next');
  const isPlainHeading =
    styles.headingLevel(props) > 0 && !styles.listItem(paragraph.attrs);
  const next = styles.ownIds.has(named) && named !== style && named;
  if (next || isPlainHeading) {
    return withAttrs(
      buildParagraph(null, {style: next !== styles.bodyStyle && next}),
      {wrapper},
    );
  }
  return withProps(freshCopy(paragraph), {
    'w:rPr': runProps && tag('w:rPr', {}, runProps),
  });
}

/** At an end of a table that has no paragraph beyond it, Enter is the only way to get one. */
function isAtBareEndOfTable($pos, direction) {
  const depth = $pos.depth - 3;
  const end =
    depth > 0 && (direction < 0 ? $pos.start(depth) : $pos.end(depth));
  return (
    end === $pos.pos + 3 * direction &&
    !blockBeside($pos.doc.resolve(end), direction).node?.isTextblock
  );
}

function openParagraphAt(tr, pos) {
  tr.insert(pos, buildParagraph());
  return tr.setSelection(caretNear(tr.doc, pos));
}

function enter(tr, styles) {
  const runProps = runPropsOf(typingMarks(tr));
  const {$from} = makeRoom(tr).selection;
  const paragraph = $from.parent;
  const offset =
    $from.parentOffset - (isSectionBreak($from.nodeBefore) ? 1 : 0);
  const isAtStart = isBlank(paragraph.content.cut(0, offset));
  const isAtEnd = isBlank(paragraph.content.cut(offset));

  if (
    paragraph.attrs.lock &&
    isAtEnd &&
    blockBeside($from, 1).node?.attrs.wrapper !== paragraph.attrs.wrapper &&
    $from.depth === 2
  ) {
    return openParagraphAt(tr, $from.after());
  }
  if (isAtStart && isAtEnd && styles.listItem(paragraph.attrs)) {
    return changeParagraphs(tr, item => shiftItem(item, -1, styles));
  }
  if (isAtBareEndOfTable($from, -1)) {
    return openParagraphAt(tr, $from.before(-3));
  }
  if (paragraph.childCount === 0 && isAtBareEndOfTable($from, 1)) {
    openParagraphAt(tr, $from.after(-3));
    const isSpare =
      !paragraph.attrs.sourceXmlRef && blockBeside($from, -1).node?.isTextblock;
    return isSpare ? tr.delete($from.before(), $from.after()) : tr;
  }
  if (isAtStart && !isAtEnd) {
    return tr.insert($from.before(), freshCopy(paragraph));
  }
  const at = $from.start() + offset;
  const {attrs} = isAtEnd
    ? follower(paragraph, runProps, styles)
    : freshCopy(paragraph);
  tr.split(at, 1, [{type: nodes.paragraph, attrs}]);
  return tr.setSelection(caretNear(tr.doc, at + 2));
}

export const splitParagraph = command((tr, state) =>
  enter(tr, fileOf(state).styles).scrollIntoView(),
);
