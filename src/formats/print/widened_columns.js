import sortBy from 'lodash-es/sortBy';
import sum from 'lodash-es/sum';

/**
 * Widths that give each column its `least`: out of the `room` beside the table, and then out of
 * what the others can spare. One that asks for more than is left stays as it is.
 */
export function widenedColumns(widths, least, room) {
  const spare = widths.map((width, at) => Math.max(width - least[at], 0));
  const wanted = widths.map((width, at) => Math.max(least[at] - width, 0));
  const given = widths.map(() => 0);
  for (const at of sortBy([...widths.keys()], column => wanted[column])) {
    if (sum(given) + wanted[at] <= room + sum(spare)) {
      given[at] = wanted[at];
    }
  }
  const share = sum(given) > room ? (sum(given) - room) / sum(spare) : 0;
  return widths.map((width, at) => width + given[at] - share * spare[at]);
}
