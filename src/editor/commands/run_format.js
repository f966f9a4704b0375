import memoize from 'lodash-es/memoize';
import {isKept} from '../../formats/document/chips';
import {runPropsOf, withRunProps} from '../../formats/document/runs';
import {changeProps} from '../../formats/docx/props';
import {runChanges} from '../../formats/docx/run_format';
import {fileOf} from '../plugins/opened_file';
import {mapInlines, mapParagraphs} from '../transforms/map_range';
import {selectedText} from '../transforms/positions';
import {undoStep} from './edit_command';
import {typingMarks} from './typing';

/** How the text at the caret, or the first of the selection, is formatted. */
export const formatAtSelection = state =>
  fileOf(state).styles.runFormat(
    selectedText(state).$from.parent.attrs.props,
    runPropsOf(typingMarks(state)),
  );

/** Passes the selection's run props, or the caret's, through `change(props, paragraphProps)`. */
export function changeRunProps(tr, change) {
  const {selection} = tr;
  if (selection.empty) {
    const markSet = typingMarks(tr);
    const props = change(
      runPropsOf(markSet),
      selection.$from.parent.attrs.props,
    );
    return tr.setStoredMarks(withRunProps(markSet, props));
  }
  const remarkIn = memoize(paragraphProps =>
    memoize(markSet =>
      withRunProps(markSet, change(runPropsOf(markSet), paragraphProps)),
    ),
  );
  return mapParagraphs(tr, selection, (paragraph, from, to) => {
    const remark = remarkIn(paragraph.attrs.props);
    return mapInlines(paragraph, from, to, node =>
      isKept(node) ? node : node.mark(remark(node.marks)),
    );
  });
}

/** Sets one format. Where the style already gives that value, the run says nothing. */
export const setFormat = (key, value) =>
  undoStep((tr, state) =>
    changeRunProps(tr, (props, paragraphProps) => {
      const withValue = own =>
        changeProps('w:rPr', props, runChanges({[key]: own}));
      const inherited = fileOf(state).styles.runFormat(
        paragraphProps,
        withValue(null),
      );
      return withValue(inherited[key] === value ? null : value);
    }),
  );

export const toggleFormat = key => (state, dispatch, view) =>
  setFormat(key, !formatAtSelection(state)[key])(state, dispatch, view);
