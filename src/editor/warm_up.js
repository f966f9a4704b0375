import JSZip from 'jszip';
import times from 'lodash-es/times';
import {openDocx} from '../formats/docx/open_docx';
import {TRANSITIONAL} from '../formats/xml/namespaces';
import {toggleList} from './commands/lists';
import {typeText} from './commands/typing';
import {Session} from './session';

// Text that does not repeat, so that compressing it is real work.
const word = () => Math.random().toString(8).slice(2, 8);

const paragraph = () =>
  `<w:p><w:pPr><w:pStyle w:val="Heading1"/></w:pPr><w:r><w:rPr><w:rFonts w:ascii="Calibri"/><w:color w:val="0F766E"/></w:rPr><w:t xml:space="preserve">${times(30, word).join(' ')}</w:t></w:r></w:p>`;

const section = () =>
  `${times(4, paragraph).join('')}<w:tbl><w:tr><w:tc>${paragraph()}</w:tc></w:tr></w:tbl>`;

const sample = () =>
  new JSZip()
    .file(
      '_rels/.rels',
      '<Relationships><Relationship Type="officeDocument" Target="main.xml"/></Relationships>',
    )
    .file(
      'main.xml',
      `<w:document xmlns:w="${TRANSITIONAL.w}"><w:body>${times(40, section).join('')}</w:body></w:document>`,
    )
    .generateAsync({type: 'uint8array', compression: 'DEFLATE'});

const KEYSTROKES = 30;

const USUAL_FONTS = [
  '1em Carlito',
  'bold 1em Carlito',
  '1em Tinos',
  '1em Arimo',
];

/** Opens, edits and saves a sample out of sight, so that the first real file finds the code compiled. */
export async function warmUp(isIdle) {
  USUAL_FONTS.forEach(font => document.fonts.load(font));
  const file = await openDocx(await sample());
  if (!isIdle()) {
    return;
  }
  const rehearsal = new Session(() => {});
  rehearsal.show(file);
  const {view} = rehearsal;
  toggleList('bullet')(view.state, view.dispatch);
  times(KEYSTROKES, () => view.dispatch(typeText(view.state.tr, ' ')));
  rehearsal.draw(null);
  await file.save(view.state.doc);
}
