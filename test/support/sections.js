import {p} from './docx';

const A4 = [11906, 16838];

/** A w:sectPr with inch margins and some more `settings`. Its `size` is in twips. */
export const section = (settings = '', [width, height] = A4) =>
  `<w:sectPr>${settings}<w:pgSz w:w="${width}" w:h="${height}"/><w:pgMar w:top="1440" w:right="1440" w:bottom="1440" w:left="1440" w:header="720" w:footer="720"/></w:sectPr>`;

export const sectionBreak = (...settings) => p('', section(...settings));

export const PAGE_BREAK = '<w:r><w:br w:type="page"/></w:r>';
