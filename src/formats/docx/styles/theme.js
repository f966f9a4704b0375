import {child, descendant} from '../../xml/query';

const COLOR_SLOTS = {
  text1: 'dk1',
  dark1: 'dk1',
  text2: 'dk2',
  dark2: 'dk2',
  background1: 'lt1',
  light1: 'lt1',
  background2: 'lt2',
  light2: 'lt2',
  hyperlink: 'hlink',
  followedHyperlink: 'folHlink',
};

/** The colours and fonts that a file's theme names. */
export class Theme {
  constructor(root) {
    this.colors = descendant(root, 'a:clrScheme');
    this.fonts = descendant(root, 'a:fontScheme');
  }

  /** The hex digits of a colour such as "accent1". */
  color(name) {
    const {attrs} =
      child(this.colors, `a:${COLOR_SLOTS[name] ?? name}`)?.children[0] ?? {};
    return attrs?.lastClr ?? attrs?.val;
  }

  /** The typeface for a font such as "minorHAnsi". */
  font(name) {
    const group =
      name &&
      child(
        this.fonts,
        name.startsWith('major') ? 'a:majorFont' : 'a:minorFont',
      );
    return child(group, 'a:latin')?.attrs.typeface;
  }
}
