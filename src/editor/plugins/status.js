import {redoDepth, undoDepth} from 'prosemirror-history';
import {Plugin} from 'prosemirror-state';
import {cautionsOf} from '../../formats/docx/cautions';
import {alignmentOf} from '../../formats/layout/paragraph_style';
import {linkAt} from '../commands/links';
import {markdownStatus} from '../commands/markdown';
import {firstParagraph} from '../commands/paragraph_format';
import {selectedPicture} from '../commands/pictures';
import {formatAtSelection} from '../commands/run_format';
import {cellAt} from '../commands/table_selection';
import {fileOf, hasChanges} from './opened_file';

function wordStatus(state) {
  const {styles} = fileOf(state);
  const {attrs} = firstParagraph(state);
  const {href, anchor} = linkAt(state)?.mark.attrs ?? {};
  return {
    ...formatAtSelection(state),
    cautions: cautionsOf(fileOf(state)),
    heading: styles.headingLevel(attrs.props),
    list: styles.listItem(attrs)?.kind,
    alignment: alignmentOf(styles.paragraph(attrs.props)),
    link: (href || anchor) && {href, anchor},
    is_in_table: Boolean(cellAt(state)),
    is_on_picture: Boolean(selectedPicture(state)),
  };
}

const statusOf = state => ({
  has_changes: hasChanges(state),
  can_undo: undoDepth(state) > 0,
  can_redo: redoDepth(state) > 0,
  has_selection: !state.selection.empty,
  ...(fileOf(state).format === 'md'
    ? markdownStatus(state)
    : wordStatus(state)),
});

/** Tells the app what its toolbar should show, only when that changes. */
export const statusReporter = session =>
  new Plugin({
    view(view) {
      let reported = null;
      let hasCaret = false;
      const update = () => {
        hasCaret ||= view.hasFocus();
        const status = {...statusOf(view.state), has_caret: hasCaret};
        const key = JSON.stringify(status);
        if (key !== reported) {
          reported = key;
          session.emit('status', status);
        }
      };
      view.dom.addEventListener('focus', update);
      update();
      return {update};
    },
  });
