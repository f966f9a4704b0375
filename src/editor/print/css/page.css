.page {
  /* Paper is always light, and white ink stays white: see formats/layout/colors.js. */
  --off: ;
  --light: initial;
  --dark: var(--off);
  --on-fill: initial;
  --on-paper: var(--off);
  --ground: #fff;
  --text: #000;
  --auto: #000;
  --line-pt: var(--pt);
  --size: 10;
  --leading: 1.15;
  --tallest: calc(800 * var(--pt));

  position: relative;
  contain: strict;
  font-family: Tinos, serif;
  /* Word neither kerns nor joins letters, and joined ones cannot be searched for. */
  font-feature-settings:
    'liga' 0,
    'clig' 0;
  font-kerning: none;
  overflow-wrap: break-word;
  text-rendering: geometricPrecision;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}

.page > * {
  position: absolute;
}

.notes {
  display: flow-root;
}

.notes.of-column {
  position: absolute;
  bottom: 100%;
}

.notes:not(:empty)::before,
.note-rule {
  content: '';
  display: block;
  width: min(144 * var(--pt), 100%);
  margin: calc(8 * var(--pt)) 0 calc(4 * var(--pt));
  border-top: calc(0.5 * var(--pt)) solid var(--auto);
}

/* The space before a block is not carried to the top of the next page. */
.page .column.overflowed > :first-child,
.page .story [data-continues] {
  margin-top: 0;
}

.page .story [data-cut] {
  margin-bottom: 0;
}

table {
  border-collapse: collapse;
}

td,
.page tr > td.from-top {
  vertical-align: top;
}
