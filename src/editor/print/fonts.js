const BEYOND_LATIN = /[^\0-\xff\u2000-\u206f\u20ac\u2122]/;

const faceOf = ({fontFamily, fontWeight, fontStyle}) =>
  [/\w+/.exec(fontFamily), fontWeight, fontStyle].join(' ');

/** Text can be measured only once its font has loaded. */
export const loadFonts = () =>
  Promise.all(Array.from(document.fonts, face => face.load()));

/** Names the subsets of the bundled fonts that the text on a page needs. */
export function fontsOn(page) {
  const fonts = new Set();
  const walker = document.createTreeWalker(page, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const {parentElement, data} = walker.currentNode;
    const face = faceOf(getComputedStyle(parentElement));
    fonts.add(face);
    if (BEYOND_LATIN.test(data)) {
      fonts.add(`${face} extended`);
    }
  }
  return fonts;
}

/** The editor's own @font-face rules for some of those. Each face has its extended subset first. */
export function fontRules(fonts) {
  const seen = new Set();
  return [...document.styleSheets]
    .flatMap(sheet => [...sheet.cssRules])
    .filter(rule => rule instanceof CSSFontFaceRule)
    .filter(({style}) => {
      const face = faceOf(style);
      const subset = seen.has(face) ? face : `${face} extended`;
      seen.add(face);
      return fonts.has(subset);
    })
    .map(rule => rule.cssText)
    .join('');
}
