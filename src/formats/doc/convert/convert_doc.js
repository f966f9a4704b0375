import {tag} from '../../xml/write_xml';
import {PICTURE, SHAPE_ANCHOR} from './characters';
import {numberingXml} from './numbering';
import {Package} from './package';
import {Revisions} from './revisions';
import {sectionXml} from './section';
import {storyXml} from './story';
import {StyleConverter} from './styles';

/** The stories that are not copied and have a word, a shape or a picture to lose. */
function storiesLeftOut({text, headers, footers, stories}) {
  const uncopied = {headers, footers, comments: [stories.comment]};
  const showsAnything = ({start, end}) =>
    [...text.slice(start, end)].some(
      character =>
        character > ' ' || [PICTURE, SHAPE_ANCHOR].includes(character),
    );
  return Object.keys(uncopied).filter(name =>
    uncopied[name].some(showsAnything),
  );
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
  numbering: ({doc, styles}) => numberingXml(doc, styles),
  footnotes: context => notesXml('footnote', context),
  endnotes: context => notesXml('endnote', context),
};

/** The bytes of a .docx for what `readDoc` gave, and the names of what it leaves out. */
export async function convertDoc(doc) {
  const docx = new Package();
  const main = docx.newPart();
  const leftOut = new Set(storiesLeftOut(doc));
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
