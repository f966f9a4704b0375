import {border, sideOf, SIDES} from '../layout/borders';
import {colorOf, fill} from '../layout/colors';
import {css, pt} from '../layout/css';
import {html} from '../layout/html';
import {child} from '../xml/query';

/** The HTML of the lines around a section's `first` page and its others, if it has any. */
export function pageBorders(section, {margins}, theme) {
  const borders = child(section, 'w:pgBorders');
  if (!borders) {
    return {};
  }
  const isFromEdge = borders.attrs['w:offsetFrom'] === 'page';
  const sides = Object.keys(SIDES).map(side => {
    const line = sideOf(borders, side);
    const space = Number(line?.attrs['w:space']) || 0;
    return css({
      [side]: pt(isFromEdge ? space : margins[side] - space),
      [`border-${side}`]: border(line, theme),
    });
  });
  const lines = html('div', {class: 'page-borders', style: sides.join('')});
  const unless = display =>
    borders.attrs['w:display'] === display ? '' : lines;
  return {first: unless('notFirstPage'), odd: unless('firstPage')};
}

/** The declarations for the colour of a file's pages. */
export function pageColor({root, styles}) {
  const color = colorOf(child(root, 'w:background'), 'line', styles.theme);
  return color ? fill(color) : {};
}
