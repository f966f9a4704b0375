.picture {
  position: relative;
  display: inline-block;
  max-width: calc(
    100% - min(var(--first) * var(--indent), var(--longest-hang)) - 2px
  );
  overflow: hidden;
}

.picture img {
  position: absolute;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
}

.picture img:not([src]) {
  visibility: hidden;
}

/* A transparent picture, such as a signature, was made for white paper. */
.dark .picture {
  background: #dfe5e5;
}

.picture[data-float='left'] {
  float: left;
  max-width: 42%;
  margin: 4px 12px 4px 0;
}

.picture[data-float='right'] {
  float: right;
  max-width: 42%;
  margin: 4px 0 4px 12px;
}

.ProseMirror-selectednode {
  outline: 3px solid var(--accent);
}

.chip {
  border-radius: 4px;
  background: #7f949429;
  -webkit-box-decoration-break: clone;
  box-decoration-break: clone;
}

.locked {
  box-shadow: -6px 0 0 -3px #7f949480;
}

.chip .chip,
.chip[data-kind='rule'] {
  background: none;
}

.chip-name {
  display: inline-block;
  margin: 2px 0;
  padding: 3px 8px;
  border: 1px solid var(--line);
  border-radius: 4px;
  background: var(--card);
  color: var(--quiet);
  font:
    500 calc(8.5 * var(--pt)) / 1.4 system-ui,
    sans-serif;
  letter-spacing: 0;
  text-indent: 0;
  text-transform: none;
}

.chip[data-kind='insertion'] {
  background: #22c55e29;
  text-decoration: underline #16a34a;
}

.chip[data-kind='deletion'] {
  background: #ef444424;
  text-decoration: line-through var(--danger);
}

.chip[data-kind='equation'] {
  font-family: Caladea, serif;
  font-style: italic;
}

.chip[data-kind$='note'] {
  padding: 0 0.3em;
  background: var(--accentSoft);
  color: var(--accent);
  font-size: calc(7.5 * var(--pt));
  font-weight: bold;
}

.chip[data-kind='comment'] {
  display: inline-block;
  width: calc(9 * var(--pt));
  height: calc(8 * var(--pt));
  margin: 0 2px;
  border-radius: 50% 50% 50% 1px;
  background: #e9a23b;
  vertical-align: text-top;
}

/* Note and comment marks are tiny, so a tap near one counts. */
.chip[data-kind$='note'],
.chip[data-kind='comment'] {
  position: relative;
}

.chip[data-kind$='note']::after,
.chip[data-kind='comment']::after {
  content: '';
  position: absolute;
  inset: -10px -8px;
}

.chip[data-kind='textbox'],
.chip[data-kind='rule'] {
  display: inline-block;
  box-sizing: border-box;
  max-width: calc(
    100% - min(var(--first) * var(--indent), var(--longest-hang)) - 2px
  );
}

.chip[data-kind='textbox'] {
  --ink: initial;
  --script: 1;

  margin: 2px 0;
  padding: 6px 8px;
  border: 1px dashed var(--line);
  font-style: normal;
  font-weight: normal;
  text-transform: none;
  vertical-align: top;
}

.chip[data-kind='rule'] {
  width: 100%;
  border-bottom: 1px solid var(--quiet);
  border-radius: 0;
}

.block-chip {
  margin: 8px 0;
}
