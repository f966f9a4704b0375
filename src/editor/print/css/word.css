.word :is(.paragraph, .run) {
  --single: calc(var(--size) * var(--leading));
  /* On a page with a grid, a line takes whole rows of it. Older WebViews have no `round()`. */
  --rows: calc(
    1 + clamp(0, (var(--single) - var(--pitch, 0)) * 1000, 1) +
      clamp(0, (var(--single) - 2 * var(--pitch, 0)) * 1000, 1)
  );

  color: var(--ink, var(--auto));
  font-size: calc(var(--size) * var(--script, 1) * var(--pt));
  line-height: calc(
    max(
        max(var(--single), var(--pitch, 0)) * var(--lines),
        var(--rows) * var(--pitch, 0) * min(var(--lines), 1),
        var(--least-line)
      ) *
      var(--pt)
  );
}

.word :is(.anchor, [data-off-grid]) {
  --pitch: 0;
}

.word .paragraph {
  margin-block: calc(var(--before) * var(--pt)) calc(var(--after) * var(--pt));
  margin-inline: calc((var(--start) - var(--hanging)) * var(--pt))
    calc(var(--end) * var(--pt));
  padding-inline-start: calc(var(--hanging) * var(--pt));
  text-align-last: auto;
  text-indent: calc((var(--first) - var(--hanging)) * var(--pt));
  unicode-bidi: var(--bidi, isolate);
  white-space: pre-wrap;
}

/* Automatic spacing only parts paragraphs from one another. */
.word [data-auto-space~='before']:first-child {
  margin-top: 0;
}

.word td > [data-auto-space~='after']:last-child {
  margin-bottom: 0;
}

/* The paragraph's mark, which gives an empty last line its height. */
.word .paragraph:not([data-cut])::after {
  content: '\a';
}

.word .paragraph[data-continues] {
  text-indent: 0;
}

.word .paragraph[data-cut][style*='justify'] {
  text-align-last: justify;
}

/* Tabs are set as if the line were neither centred nor stretched. */
.word .paragraph.measuring {
  text-align: start !important;
  text-align-last: auto !important;
}

.tall {
  --leading: 1.4;
}

.word a {
  color: inherit;
  text-decoration: none;
}

/* Word shows the links in a table of contents as plain text. */
[data-contents] .link .run {
  --ink: inherit !important;

  text-decoration: none !important;
}

[data-kind='equation'] {
  font-family: Caladea, serif;
  font-style: italic;
}

.label {
  display: inline-flex;
  color: var(--label-ink, inherit);
  font-size: calc(var(--label-size, var(--size)) * var(--pt));
  font-style: var(--label-style, inherit);
  font-weight: var(--label-weight, inherit);
  line-height: 0;
  text-indent: 0;
  white-space: pre;
}

.label:is([data-align='right'], [data-align='end']) {
  justify-content: flex-end;
  width: 0;
}

.tab {
  display: inline-block;
  width: 0;
  text-align: start;
  text-decoration: inherit;
  text-indent: 0;
  white-space: pre;
}

.word table {
  --own: calc(var(--width) * var(--pt));
  /* Narrower paper squeezes only a table that would not fit. */
  --grid: min(
    max(var(--own) * var(--stretch), min(var(--own), 100%)),
    (var(--widest) - var(--indent)) * var(--pt)
  );
  --fitted: var(--grid);

  width: var(--fitted);
  margin-inline-start: calc(var(--indent) * var(--pt));
  table-layout: fixed;
}

.word td > table {
  --grid: min(var(--own), 100% - var(--indent) * var(--pt));
}

/* Word's grid is the share with the cells' margins. Other producers' may be anything. */
.word table[style*='--share'] {
  --fitted: clamp(var(--share), var(--grid), var(--share) + 12 * var(--pt));
}

/* Unlike `auto`, this lets a wide table reach into both margins. */
.word table[data-align='center'] {
  --indent: 0 !important;

  margin-inline-start: calc(50% - var(--fitted) / 2);
}

.word table[data-align='end'] {
  margin-inline-start: auto;
}

/* While a table is measured, its text is as narrow as it can be with no word broken. */
.narrowest > * > tr > td > :is(.paragraph, .exact) {
  width: min-content;
  /* Columns are rounded to whole pixels. */
  padding-inline-end: 2px;
}

.narrowest :is(.tab, .clearing) {
  width: 0 !important;
}

.word tr:not([data-continues]) {
  height: min(var(--height) * var(--pt), var(--tallest));
}

/* On narrower paper a cell gives up margin first, so that words which fitted still do. */
.word td {
  --side-pt: calc(clamp(0.7, 6 * var(--stretch) - 5, 1) * var(--pt));

  padding-block: calc(var(--top) * var(--pt)) calc(var(--bottom) * var(--pt));
  padding-inline: calc(var(--left) * var(--side-pt))
    calc(var(--right) * var(--side-pt));
}

td[data-align='center'] {
  vertical-align: middle;
}

td[data-align='bottom'] {
  vertical-align: bottom;
}

.exact {
  max-height: calc((var(--height) - var(--top) - var(--bottom)) * var(--pt));
  overflow: hidden;
}

.turned {
  max-height: calc(max(var(--height), 72) * var(--pt));
  margin: auto;
}

[data-turn] {
  writing-mode: vertical-rl;
}

[data-turn='btLr'] {
  transform: rotate(180deg);
}
