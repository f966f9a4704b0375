import {DOMParser} from 'prosemirror-model';
import {EditorView} from 'prosemirror-view';
import {schema} from '../../formats/document/schema';
import {caretInView} from '../plugins/caret_in_view';
import {clipboard} from '../plugins/clipboard';
import {keyboard} from '../plugins/keyboard';
import {nearScreen} from '../plugins/near_screen';
import {readingPlace} from '../plugins/reading_place';
import {search} from '../plugins/search';
import {taps} from '../plugins/taps';
import {textInput} from '../plugins/text_input';
import {guard, refusalOf} from '../transforms/guard';
import {viewsFor} from './node_views';
import {keepCaretInView} from './reveal';

export const viewPlugins = session => [
  nearScreen(session.file),
  keyboard(session),
  textInput(session),
  clipboard(),
  taps(session),
  caretInView(),
  search(session),
  readingPlace(session),
];

// For elements that the browser adds as it edits. Pasted HTML has a reader of its own.
const BROWSER_EDITS = new DOMParser(schema, [{tag: 'p', node: 'paragraph'}]);

export function createView(session, state) {
  const {file} = session;
  return new EditorView(document.body, {
    state,
    ...viewsFor(file),
    domParser: BROWSER_EDITS,
    editable: () => !file.isReadOnly,
    attributes: {
      class: file.isPlainText ? 'plain-text' : '',
      role: 'textbox',
      'aria-label': 'Document',
      'aria-multiline': 'true',
      'aria-readonly': String(Boolean(file.isReadOnly)),
    },
    dispatchTransaction(tr) {
      const safe = guard(this.state, tr);
      this.updateState(this.state.apply(safe));
      // ProseMirror scrolls only with the focus, and a picture or a scan goes in without it.
      if (safe.scrolledIntoView && !this.hasFocus()) {
        keepCaretInView(this);
      }
      if (refusalOf(safe)) {
        session.emit('locked', {reason: refusalOf(safe)});
      }
    },
  });
}
