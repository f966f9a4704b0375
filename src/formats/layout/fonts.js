/** For fonts of these `names`: the bundled one that is nearest in width, and their line spacing. */
const FONTS = [
  {
    family: 'Cousine',
    generic: 'monospace',
    leading: 1.133,
    names: /courier|consolas|mono\b|menlo|monaco|console|code/i,
  },
  {family: 'Arimo', generic: 'sans-serif', leading: 1.221, names: /^aptos$/i},
  {
    family: 'Carlito',
    generic: 'sans-serif',
    leading: 1.221,
    names: /calibri|carlito|candara|corbel|aptos|gill/i,
  },
  {
    family: 'Caladea',
    generic: 'serif',
    leading: 1.172,
    names: /cambria|caladea|georgia|constantia|bookman/i,
  },
  {family: 'Caladea', generic: 'serif', leading: 1.349, names: /palatino/i},
  {
    family: 'Tinos',
    generic: 'serif',
    leading: 1.15,
    names:
      /times|tinos|roman|garamond|antiqua|baskerville|schoolbook|minion|mincho|simsun|^(?!.*sans).*serif/i,
  },
  {family: 'Arimo', generic: 'sans-serif', leading: 1.15, names: /^/},
];

/** The declarations for the bundled font that is nearest to one that a file names. */
export function font(name) {
  const {family, generic, leading} = FONTS.find(({names}) => names.test(name));
  return {'font-family': `${family},${generic}`, '--leading': String(leading)};
}
