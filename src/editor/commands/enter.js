import {freshIdentity} from '../../formats/document/build';
import {isMarker, isSectionBreak} from '../../formats/document/chips';
import {marks, nodes} from '../../formats/document/schema';
import {withoutRevisions} from '../../formats/docx/props';
import {caretNear, clearSelection} from '../transforms/delete_around';
import {command} from './edit_command';
import {typingMarks} from './typing';

export const splitParagraph = command(tr => {
  const run = marks.run.isInSet(typingMarks(tr));
  const {$from} = clearSelection(tr).selection;
  const {attrs, content} = $from.parent;
  const copy = {
    ...attrs,
    ...freshIdentity(),
    props: withoutRevisions(attrs.props),
  };
  const at = isSectionBreak($from.nodeBefore) ? $from.pos - 1 : $from.pos;
  const isAtStart = content.cut(0, at - $from.start()).content.every(isMarker);
  if (isAtStart && $from.parent.textContent) {
    return tr
      .insert($from.before(), nodes.paragraph.create(copy))
      .scrollIntoView();
  }
  tr.split(at, 1, [{type: nodes.paragraph, attrs: copy}]);
  return tr
    .setSelection(caretNear(tr.doc, at + 2))
    .setStoredMarks(run && [run])
    .scrollIntoView();
});
