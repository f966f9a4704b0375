import JSZip from 'jszip';
import merge from 'lodash-es/merge';
import {COMMON, TRANSITIONAL} from '../../src/formats/xml/namespaces';
import {tag} from '../../src/formats/xml/write_xml';
import {val, w, xmlOf} from './markup';
import {sectionXml} from './page';
import {paragraphXml, runXml, styleXml} from './style_xml';
import {basicStyles, LISTS} from './styles';

const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const OPEN_XML = 'application/vnd.openxmlformats';

// A fixed date, so that the same source gives the same bytes.
const ENTRY = {createFolders: false, date: new Date(Date.UTC(2027, 0, 1))};

const stylesXml = ({accent, text, styles = []}) => [
  w(
    'docDefaults',
    {},
    w('rPrDefault', {}, runXml(text)),
    w('pPrDefault', {}, paragraphXml(text)),
  ),
  Object.entries(merge(basicStyles(accent), ...styles)).map(([id, look]) =>
    styleXml(id, look),
  ),
];

const levelXml = (style, {format, text}, accent) =>
  w(
    'lvl',
    {ilvl: 0},
    val('start', 1),
    val('numFmt', format),
    val('pStyle', style),
    val('lvlText', text),
    w(
      'pPr',
      {},
      w('ind', {left: 400, hanging: format === 'bullet' ? 260 : 400}),
    ),
    runXml({bold: true, color: accent}),
  );

const numberingXml = ({accent}) => [
  Object.entries(LISTS).map(([style, list]) =>
    w('abstractNum', {abstractNumId: list.id}, levelXml(style, list, accent)),
  ),
  Object.values(LISTS).map(({id}) =>
    w('num', {numId: id}, val('abstractNumId', id)),
  ),
];

const SETTINGS = w(
  'compat',
  {},
  w('compatSetting', {
    name: 'compatibilityMode',
    uri: 'http://schemas.microsoft.com/office/word',
    val: 15,
  }),
);

const relationshipsXml = targets =>
  tag(
    'Relationships',
    {xmlns: COMMON.rel},
    xmlOf(
      targets.map(([kind, Target], index) =>
        tag('Relationship', {
          Id: `rId${index + 1}`,
          Type: `${TRANSITIONAL.r}/${kind}`,
          Target,
        }),
      ),
    ),
  );

const contentTypesXml = names =>
  tag(
    'Types',
    {xmlns: COMMON.ct},
    xmlOf([
      tag('Default', {
        Extension: 'rels',
        ContentType: `${OPEN_XML}-package.relationships+xml`,
      }),
      tag('Default', {Extension: 'xml', ContentType: 'application/xml'}),
      names.map(name =>
        tag('Override', {
          PartName: `/word/${name}.xml`,
          ContentType: `${OPEN_XML}-officedocument.wordprocessingml.${name === 'document' ? 'document.main' : name}+xml`,
        }),
      ),
    ]),
  );

/** The .docx of one of `DOCUMENTS`. */
export function pack(design) {
  const related = {
    styles: stylesXml(design),
    settings: SETTINGS,
    ...(design.styles && {numbering: numberingXml(design)}),
  };
  const parts = {
    document: w('body', {}, design.body, sectionXml(design)),
    ...related,
  };
  const zip = new JSZip();
  const add = (name, xml) => zip.file(name, DECLARATION + xml, ENTRY);

  add('[Content_Types].xml', contentTypesXml(Object.keys(parts)));
  add(
    '_rels/.rels',
    relationshipsXml([['officeDocument', 'word/document.xml']]),
  );
  add(
    'word/_rels/document.xml.rels',
    relationshipsXml(Object.keys(related).map(name => [name, `${name}.xml`])),
  );
  for (const [name, content] of Object.entries(parts)) {
    add(
      `word/${name}.xml`,
      tag(`w:${name}`, {'xmlns:w': TRANSITIONAL.w}, xmlOf(content)),
    );
  }
  return zip.generateAsync({type: 'uint8array', compression: 'DEFLATE'});
}
