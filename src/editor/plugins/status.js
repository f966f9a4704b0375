import {redoDepth, undoDepth} from 'prosemirror-history';
import {Plugin} from 'prosemirror-state';
import {formatAtSelection} from '../commands/run_format';
import {hasChanges} from './opened_file';

const statusOf = state => ({
  has_changes: hasChanges(state),
  can_undo: undoDepth(state) > 0,
  can_redo: redoDepth(state) > 0,
  has_selection: !state.selection.empty,
  ...formatAtSelection(state),
});

/** Tells the app what its toolbar should show, only when that changes. */
export const statusReporter = session =>
  new Plugin({
    view(firstView) {
      let reported = null;
      const update = ({state}) => {
        const status = statusOf(state);
        const key = JSON.stringify(status);
        if (key !== reported) {
          reported = key;
          session.emit('status', status);
        }
      };
      update(firstView);
      return {update};
    },
  });
