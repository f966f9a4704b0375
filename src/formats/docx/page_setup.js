import {child} from '../xml/query';
import {pointsOf} from './units';

const USUAL_TEXT_WIDTH = 451;

/** The width between the margins of a file's last section, in points. */
export function textWidthOf({body}) {
  const section = child(body, 'w:sectPr');
  const margins = child(section, 'w:pgMar')?.attrs ?? {};
  const width =
    pointsOf(child(section, 'w:pgSz')?.attrs['w:w']) -
    pointsOf(margins['w:left']) -
    pointsOf(margins['w:right']);
  return width > 0 ? width : USUAL_TEXT_WIDTH;
}
