import {undo} from 'prosemirror-history';
import {AllSelection, TextSelection} from 'prosemirror-state';
import {commandsFor} from '../../src/editor/commands';
import {
  deleteBackward,
  deleteForward,
} from '../../src/editor/commands/deleting';
import {splitParagraph} from '../../src/editor/commands/enter';
import {typeText} from '../../src/editor/commands/typing';
import {createState} from '../../src/editor/state';
import {guard, refusalOf} from '../../src/editor/transforms/guard';
import {visibleText} from '../../src/formats/document/visible_text';
import {paragraphsIn} from '../../src/formats/document/walk';
import {openFile} from '../../src/formats/open_file';
import {bodyOf, docx} from './docx';

/** The editor without its view: the same state, commands and guard. Calls chain. */
export class Editing {
  constructor(file) {
    this.file = file;
    this.state = createState(file);
  }

  dispatch = tr => {
    const safe = guard(this.state, tr);
    this.refusal = refusalOf(safe);
    this.state = this.state.apply(safe);
    return this;
  };

  apply(command) {
    command(this.state, this.dispatch);
    return this;
  }

  run = (name, options) => this.apply(commandsFor(this.file)[name](options));
  type = text => this.dispatch(typeText(this.state.tr, text));
  enter = () => this.apply(splitParagraph);
  backspace = () => this.apply(deleteBackward);
  delete = () => this.apply(deleteForward);

  undoAll() {
    while (undo(this.state, this.dispatch)) {}
    return this;
  }

  positionOf(text) {
    let found;
    this.state.doc.descendants((node, pos) => {
      if (node.text?.includes(text)) {
        found ??= pos + node.text.indexOf(text);
      }
    });
    return found;
  }

  selectRange = (from, to) =>
    this.dispatch(
      this.state.tr.setSelection(
        TextSelection.create(this.state.doc, from, to),
      ),
    );

  /** Selects from the start of one piece of text to the end of another. */
  select = (first, last = first) =>
    this.selectRange(
      this.positionOf(first),
      this.positionOf(last) + last.length,
    );

  before = text => this.selectRange(this.positionOf(text));
  after = text => this.selectRange(this.positionOf(text) + text.length);
  selectAll = () =>
    this.dispatch(this.state.tr.setSelection(new AllSelection(this.state.doc)));

  get paragraphs() {
    return paragraphsIn(this.state.doc).map(({node}) => node);
  }

  get texts() {
    return this.paragraphs.map(visibleText);
  }

  save = () => this.file.save(this.state.doc);
  savedBody = async () => bodyOf(await this.save());
}

export const editFile = async (bytes, name) =>
  new Editing(await openFile(bytes, name));

export const edit = async (body, parts) => editFile(await docx(body, parts));
