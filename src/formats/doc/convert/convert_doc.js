import {tag} from '../../xml/write_xml';
import {numberingXml} from './numbering';
import {Package} from './package';
import {Revisions} from './revisions';
import {sectionXml} from './section';
import {storyXml} from './story';
import {StyleConverter} from './styles';

const UNCOPIED_STORIES = {header: 'headers and footers', comment: 'comments'};

/** Whether a story has any words, picture or shape. */
function showsAnything({text}, {start, end}) {
  const story = text.slice(start, end);
  return /[!-\uffff\b]/.test(story) || story.includes('\x01');
}

const notesXml = (kind, context) =>
  [...context.doc.notes.values()]
    .filter(note => note.kind === kind)
    .map(note =>
      tag(
        `w:${kind}`,
        {'w:id': note.id},
        storyXml(note, {...context, noteKind: kind}),
      ),
    )
    .join('');

/** The parts beside the main one, each by what gives its content. */
const PARTS = {
  styles: ({styles}) => styles.xml(),
  numbering: ({doc}) => numberingXml(doc),
  footnotes: context => notesXml('footnote', context),
  endnotes: context => notesXml('endnote', context),
};

/** The bytes of a .docx for what `readDoc` gave, and the names of what it leaves out. */
export async function convertDoc(doc) {
  const docx = new Package();
  const main = docx.newPart();
  const leftOut = new Set(
    Object.keys(UNCOPIED_STORIES)
      .filter(name => showsAnything(doc, doc.stories[name]))
      .map(name => UNCOPIED_STORIES[name]),
  );
  const context = {
    doc,
    leftOut,
    part: main,
    styles: new StyleConverter(doc),
    revisions: new Revisions(doc),
  };
  const body =
    storyXml(doc.stories.body, context) + sectionXml(doc.lastSection);
  for (const [kind, write] of Object.entries(PARTS)) {
    const part = docx.newPart();
    const content = write({...context, part});
    if (content) {
      docx.add(kind, content, part);
      main.relate(kind, `${kind}.xml`);
    }
  }
  docx.add('document', tag('w:body', {}, body), main);
  return {converted: await docx.toBytes(), leftOut: [...leftOut]};
}
