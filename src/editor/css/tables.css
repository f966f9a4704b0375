/* Grids, not tables: a column can then shrink toward the width that its words need. */
table {
  display: block;
  max-width: 100%;
  margin-block: calc(4 * var(--pt));
  clear: both;
}

table[data-align='center'] {
  margin-inline: auto;
}

table[data-align='end'] {
  margin-inline-start: auto;
}

.gridded > tbody,
.gridded.long > tbody > tr {
  display: grid;
  grid-template-columns: var(--columns);
}

.gridded > tbody > tr {
  display: contents;
}

.gridded.long > tbody,
.gridded.long > tbody > .far,
.stacked > tbody,
.stacked > tbody > tr,
.stacked > tbody > tr > td {
  display: block;
}

td {
  --indent: min(var(--pt), 0.1vw);
  --longest-hang: min(5vw * var(--zoom), 14vw);

  box-sizing: border-box;
  min-width: 0;
  padding-block: calc(clamp(1.5, var(--top), 8) * var(--pt))
    calc(clamp(1.5, var(--bottom), 8) * var(--pt));
  padding-inline: calc(min(var(--left), 3) * var(--pt))
    calc(min(var(--right), 3) * var(--pt));
  vertical-align: top;
}

.gridded > tbody > tr > td {
  min-height: calc(min(var(--height), 40) * var(--pt));
  /* Neighbours' borders lie on one another. */
  margin-block-end: -1px;
  margin-inline-end: -1px;
}

td[data-align='center'] {
  align-content: center;
}

td[data-align='bottom'] {
  align-content: end;
}

.stacked > tbody > tr:not(.far) {
  margin-block: 8px;
  border: 1px solid var(--line);
  border-radius: 8px;
}

.stacked > tbody > tr > td {
  padding: 4px 8px;
  border: none !important;
}

.stacked > tbody > tr > td:first-child {
  border-radius: 7px 7px 0 0;
}

.stacked > tbody > tr > td:last-child {
  border-bottom-left-radius: 7px;
  border-bottom-right-radius: 7px;
}

td[data-heading]::before {
  content: attr(data-heading);
  display: block;
  color: var(--auto);
  font:
    600 calc(8 * var(--pt)) / 1.4 system-ui,
    sans-serif;
  opacity: 0.7;
}

table > tbody > tr > td.merged {
  display: none;
}

/* A table in a text box is not measured, so it keeps its proportions. */
.chip table {
  display: table;
  width: 100% !important;
  border-collapse: collapse;
  table-layout: fixed;
}
