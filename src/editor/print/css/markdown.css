.markdown {
  --rule: calc(0.75 * var(--pt)) solid #ccd3d3;
  --tint: #f2f5f5;

  font-size: calc(11 * var(--pt));
  line-height: 1.4;
}

.markdown :is(p, ul, ol, blockquote, table, .code) {
  margin: 0 0 0.7em;
}

.markdown .paragraph {
  unicode-bidi: plaintext;
}

.markdown :is(.tight, li > ul, li > ol) {
  margin-bottom: 0.2em;
}

.markdown :is(h1, h2, h3, h4, h5, h6) {
  margin: 1em 0 0.35em;
  font-size: 1em;
  line-height: 1.2;
}

.markdown .column > :first-child {
  margin-top: 0;
}

.markdown h1 {
  font-size: 2em;
}

.markdown h2 {
  font-size: 1.5em;
}

.markdown h3 {
  font-size: 1.2em;
}

/* `bolder` in a heading would ask for a weight that is not bundled. */
.markdown :is(strong, thead) {
  font-weight: bold;
}

.markdown :is(ul, ol) {
  padding-inline-start: 2em;
}

.markdown li[data-task='open'] {
  list-style-type: '☐ ';
}

.markdown li[data-task='done'] {
  list-style-type: '☒ ';
}

.markdown li[data-continues] {
  list-style-type: none;
}

.markdown blockquote {
  padding-inline-start: 1em;
  border-inline-start: 0.25em solid #ccd3d3;
  color: #445250;
}

.markdown :is(code, .code) {
  border-radius: 0.25em;
  background: var(--tint);
  font-family: Cousine, monospace;
  font-size: 0.85em;
}

.markdown code {
  padding: 0.1em 0.25em;
}

.markdown .code {
  padding: 0.7em;
  tab-size: 4;
  white-space: pre-wrap;
}

.markdown a[href] {
  color: #0563c1;
}

.markdown hr {
  margin: 1em 0;
  border: 0;
  border-top: var(--rule);
}

.markdown table {
  width: 100%;
  table-layout: fixed;
}

.markdown thead {
  background: var(--tint);
}

.markdown td {
  padding: 0.25em 0.5em;
  border: var(--rule);
}

.markdown td > .paragraph {
  margin: 0;
}

.markdown img {
  width: 100%;
  height: 20em;
  object-fit: contain;
}
