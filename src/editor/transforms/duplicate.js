import {Fragment} from 'prosemirror-model';
import {
  buildParagraph,
  buildText,
  freshCopy,
} from '../../formats/document/build';
import {isChip, isMarker, shownContent} from '../../formats/document/chips';
import {runPropsOf, withRunProps} from '../../formats/document/runs';
import {marks, nodes, withAttrs} from '../../formats/document/schema';
import {visibleText} from '../../formats/document/visible_text';
import {withoutRevisions} from '../../formats/docx/props';

const UNPLACED = {
  sourceXmlRef: null,
  wrapper: null,
  lock: null,
  placeholder: null,
};

function chipAsText(chip) {
  const shown = shownContent(chip);
  const text = visibleText(chip);
  if (chip.isBlock) {
    return buildParagraph(buildText(text));
  }
  return text && shown.firstChild.isInline ? duplicate(shown) : buildText(text);
}

function duplicateNode(node) {
  if (isMarker(node)) {
    return [];
  }
  if (isChip(node)) {
    return chipAsText(node);
  }
  if (node.isInline) {
    const markSet = withRunProps(
      marks.enclosure.removeFromSet(node.marks),
      withoutRevisions(runPropsOf(node.marks)),
    );
    return (
      node.type === nodes.picture ? withAttrs(node, {isCopy: true}) : node
    ).mark(markSet);
  }
  const copy = node.isTextblock
    ? freshCopy(node)
    : withAttrs(node, {props: withoutRevisions(node.attrs.props)});
  return withAttrs(copy, UNPLACED).copy(
    Fragment.fromArray(duplicate(node.content)),
  );
}

/** Content as new content: what can exist only once is left out, and a chip becomes its text. */
export function duplicate(fragment) {
  return fragment.content.flatMap(duplicateNode);
}
