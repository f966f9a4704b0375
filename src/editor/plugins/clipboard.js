import {nanoid} from 'nanoid/non-secure';
import {Plugin} from 'prosemirror-state';
import {nodes} from '../../formats/document/schema';
import {visibleText} from '../../formats/document/visible_text';
import {html} from '../../formats/layout/html';
import {readHtml} from '../clipboard/read_html';
import {selectedBlocks} from '../clipboard/selected_blocks';
import {writeHtml} from '../clipboard/write_html';
import {undoStep} from '../commands/edit_command';
import {insertBlocks, insertLines} from '../commands/insert_blocks';
import {listMaker} from '../commands/lists';
import {typingMarks} from '../commands/typing';
import {clearSelection} from '../transforms/delete_around';
import {duplicate} from '../transforms/duplicate';
import {fileOf} from './opened_file';

const plainText = block =>
  block.type === nodes.table
    ? block.children
        .map(row => row.children.map(visibleText).join('\t'))
        .join('\n')
    : visibleText(block);

const edit = (view, change) =>
  view.editable && undoStep(change)(view.state, view.dispatch, view);

/** Copy, cut and paste. What is copied and pasted in one document keeps all of its formatting. */
export function clipboard() {
  let copied = null;

  function copy(view, event) {
    event.preventDefault();
    if (view.state.selection.empty) {
      return;
    }
    copied = {token: nanoid(), content: selectedBlocks(view.state)};
    const blocks = duplicate(copied.content);
    const attributes = {
      'data-copy': copied.token,
      style: 'white-space:pre-wrap',
    };
    event.clipboardData.setData('text/plain', blocks.map(plainText).join('\n'));
    if (!fileOf(view.state).isPlainText) {
      event.clipboardData.setData(
        'text/html',
        html('div', attributes, writeHtml(blocks, fileOf(view.state).styles)),
      );
    }
    if (event.type === 'cut') {
      edit(view, clearSelection);
    }
  }

  function blocksFrom(markup, state) {
    const {styles, isPlainText} = fileOf(state);
    if (!markup || isPlainText) {
      return [];
    }
    return copied && markup.includes(copied.token)
      ? duplicate(copied.content)
      : readHtml(markup, {
          styles,
          markSet: typingMarks(state),
          makeList: listMaker(state),
        });
  }

  function paste(view, event) {
    event.preventDefault();
    const read = type => event.clipboardData.getData(type);
    const blocks = blocksFrom(read('text/html'), view.state);
    const text = read('text/plain') || read('text/uri-list');
    edit(view, tr =>
      blocks.length > 0
        ? insertBlocks(tr, blocks)
        : text && insertLines(tr, text),
    );
  }

  // Dragging text would move chips without their paragraphs, and a thumb does it by accident.
  const refuse = (_, event) => event.preventDefault();

  return new Plugin({
    props: {
      handleDOMEvents: {
        copy,
        cut: copy,
        paste,
        dragstart: refuse,
        drop: refuse,
      },
    },
  });
}
