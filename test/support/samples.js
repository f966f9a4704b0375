import {
  bookmark,
  docx,
  field,
  fieldMark,
  fieldStart,
  p,
  r,
  sdt,
  tbl,
  tc,
  tr,
} from './docx';

export const PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';

export const style = (id, xml, {type = 'paragraph', name = id} = {}) =>
  `<w:style w:type="${type}" w:styleId="${id}"${id === 'Normal' ? ' w:default="1"' : ''}><w:name w:val="${name}"/>${xml}</w:style>`;

export const styled = id => `<w:pStyle w:val="${id}"/>`;

export const level = (depth, format, text, more = '') =>
  `<w:lvl w:ilvl="${depth}"><w:start w:val="1"/><w:numFmt w:val="${format}"/>${more}<w:lvlText w:val="${text}"/></w:lvl>`;

export const abstractList = (id, levels) =>
  `<w:abstractNum w:abstractNumId="${id}">${levels}</w:abstractNum>`;

export const list = (numId, abstractId, overrides = '') =>
  `<w:num w:numId="${numId}"><w:abstractNumId w:val="${abstractId}"/>${overrides}</w:num>`;

export const listed = (numId, depth = 0) =>
  `<w:numPr><w:ilvl w:val="${depth}"/><w:numId w:val="${numId}"/></w:numPr>`;

/** List 1 is numbered and list 2 has bullets. */
export const NUMBERING =
  abstractList(
    1,
    level(0, 'decimal', '%1.') + level(1, 'lowerLetter', '%1(%2)'),
  ) +
  abstractList(2, level(0, 'bullet', '•')) +
  list(1, 1) +
  list(2, 2);

export const tracked = (kind, text) =>
  `<w:${kind} w:id="90" w:author="Reviewer">${kind === 'del' ? r(text).replaceAll('w:t', 'w:delText') : r(text)}</w:${kind}>`;

export const drawing = (content, id = 1) =>
  `<w:r><w:drawing><wp:inline><wp:extent cx="1270000" cy="635000"/><wp:docPr id="${id}" name="Drawing"/><a:graphic><a:graphicData uri="any">${content}</a:graphicData></a:graphic></wp:inline></w:drawing></w:r>`;

export const picture = (relationshipId = 'image') =>
  drawing(
    `<pic:pic><pic:nvPicPr><pic:cNvPr id="1" name=""/><pic:cNvPicPr/></pic:nvPicPr><pic:blipFill><a:blip r:embed="${relationshipId}"/></pic:blipFill><pic:spPr/></pic:pic>`,
  );

export const WITH_IMAGE = {
  related: [['image', 'image', 'media/image1.png']],
  files: {'word/media/image1.png': Buffer.from(PNG, 'base64')},
};

export const textBox = content =>
  `<w:r><w:pict><v:shape><v:textbox><w:txbxContent>${content}</w:txbxContent></v:textbox></v:shape></w:pict></w:r>`;

export const span = columns => `<w:gridSpan w:val="${columns}"/>`;
export const MERGE_TOP = '<w:vMerge w:val="restart"/>';
export const MERGE_REST = '<w:vMerge/>';

export const numberedLines = count =>
  Array.from({length: count}, (_, index) => p(`Line ${index + 1}.`)).join('');

/** A document with something of everything that an edit could damage. */
export const tangledDocx = () =>
  docx(
    [
      p(bookmark(r('Title')), styled('Heading1')),
      p(
        r('Plain ') +
          r('bold ', '<w:b/>') +
          `<w:hyperlink w:anchor="mark1">${r('link')}</w:hyperlink>` +
          field('PAGE', '1'),
      ),
      bookmark(p('First item', listed(1)) + p('Inner item', listed(1, 1)), 2),
      p(
        tracked('ins', 'new') +
          tracked('del', 'old') +
          sdt(r('control')) +
          picture(),
      ),
      sdt(p('In a control') + p('Still in it')),
      tbl(
        [
          tr([tc('Wide', span(2)), tc('Tall', MERGE_TOP)]),
          sdt(
            tr([
              tc(p(bookmark(r('Marked'), 3))),
              sdt(tc('Wrapped')),
              tc('', MERGE_REST),
            ]),
          ),
          bookmark(
            tr(
              [tc(tbl([tr(['Nested', 'cells'])]) + p()), 'Last'],
              '<w:gridBefore w:val="1"/>',
            ),
            4,
          ),
        ],
        {columns: 3},
      ),
      p('End of a section', '<w:sectPr/>'),
      sdt(p('Locked'), '<w:lock w:val="contentLocked"/>'),
      sdt(p('Click here'), '<w:showingPlcHdr/>'),
      p(fieldStart('TOC') + r('Entry one')) +
        p(r('Entry two') + fieldMark('end')),
      tbl([tr([tc(p(field('DATE', 'today'))), tc(p(textBox(p('Boxed'))))])]),
      p('-').repeat(60),
      '<w:sectPr/>',
    ].join(''),
    {
      styles: style('Normal', '') + style('Heading1', '', {name: 'heading 1'}),
      numbering: NUMBERING,
      ...WITH_IMAGE,
    },
  );
