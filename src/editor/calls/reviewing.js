import {undoStep} from '../commands/edit_command';
import {showParagraph} from '../plugins/spotlight';
import {describeHunk} from '../review/describe_hunk';
import {hunksOf, revertHunk} from '../review/hunks';
import {caretNear} from '../transforms/delete_around';

/** What differs from the file as it was opened. A change is known by its place in the list. */
export function reviewingCalls(session) {
  const hunks = () => hunksOf(session.view.state.doc, session.file.doc);
  return {
    listChanges(limit) {
      const all = hunks();
      return {
        count: all.length,
        changes: all
          .slice(0, limit)
          .map(hunk => describeHunk(hunk, session.file.styles)),
      };
    },

    showChange(index) {
      const {view} = session;
      showParagraph(
        view,
        caretNear(view.state.doc, hunks()[index].from).$from.parent.attrs.id,
      );
    },

    revertChange(index) {
      const {view} = session;
      undoStep(tr => revertHunk(tr, hunks()[index]))(
        view.state,
        view.dispatch,
        view,
      );
    },
  };
}
