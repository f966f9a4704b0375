import uniqBy from 'lodash-es/uniqBy';
import {visibleText} from '../../formats/document/visible_text';
import {paragraphsIn} from '../../formats/document/walk';
import {
  readHeaderOrFooter,
  readThread,
  sectionsOf,
} from '../../formats/docx/side_parts';
import {ListCounter} from '../../formats/layout/list_counter';
import {caretNear} from '../transforms/delete_around';
import {reveal} from '../view/reveal';
import {applyZoom} from '../view/zoom';

// As Word counts: whatever lies between spaces, and each Chinese or Japanese character.
const WORD =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]|[^\s\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]+/gu;

const textOf = blocks => blocks.map(visibleText).join('\n').trim();

/** Finding one's way in the document, and reading what lies beside its body. */
export const readingCalls = session => ({
  outline() {
    const {doc} = session.view.state;
    const {styles, format} = session.file;
    const labels = new ListCounter(styles).labelsIn(doc);
    let isInCode = false;
    const markdownHeading = line => {
      isInCode = isInCode !== /^(```|~~~)/.test(line);
      const [, hashes = '', text] =
        (!isInCode && /^(#{1,6})\s+(.*)/.exec(line)) || [];
      return {level: hashes.length, text};
    };
    const wordHeading = node => {
      const level = styles.headingLevel(node.attrs.props);
      const text = level && visibleText(node).replace(/\s+/g, ' ').trim();
      return {level, text: text && [labels.get(node), text].join(' ').trim()};
    };
    return paragraphsIn(doc)
      .map(({node}) => ({
        id: node.attrs.id,
        ...(format === 'md'
          ? markdownHeading(node.textContent)
          : wordHeading(node)),
      }))
      .filter(({level, text}) => level && text);
  },

  counts() {
    const texts = paragraphsIn(session.view.state.doc).map(({node}) =>
      visibleText(node),
    );
    const total = pattern =>
      texts.reduce((sum, text) => sum + (text.match(pattern)?.length ?? 0), 0);
    return {
      words: total(WORD),
      characters: total(/./gu),
      letters: total(/\S/gu),
      paragraphs: total(/\S/),
    };
  },

  async readNote({kind, id}) {
    const thread = await readThread(session.file, kind, id);
    return thread.map(({blocks, element: {attrs}}) => ({
      text: textOf(blocks),
      author: attrs['w:author'],
      date: attrs['w:date'],
    }));
  },

  async readHeadersAndFooters() {
    const references = sectionsOf(session.file).flatMap((section, index) =>
      section.children
        .filter(({name}) => name.endsWith('erReference'))
        .map(({name, attrs}) => ({
          id: attrs['r:id'],
          section: index + 1,
          kind: name === 'w:headerReference' ? 'header' : 'footer',
          pages: attrs['w:type'],
        })),
    );
    const read = async reference => ({
      ...reference,
      text: textOf(await readHeaderOrFooter(session.file, reference.id)),
    });
    const found = await Promise.all(references.map(read));
    return uniqBy(
      found.filter(({text}) => text),
      ({kind, text}) => kind + text,
    );
  },

  showPlace({position, zoom}) {
    const {view} = session;
    applyZoom(view, zoom);
    reveal(view, caretNear(view.state.doc, position).from, 4);
  },
});
