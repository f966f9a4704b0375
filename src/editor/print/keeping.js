/** Word asks a row's first paragraph whether the row stays with the next. */
function keepsWithNext(element) {
  if (element?.matches('table')) {
    return keepsWithNext(element.rows[element.rows.length - 1]);
  }
  return element?.matches('tr')
    ? keepsWithNext(element.cells[0]?.firstElementChild)
    : element?.hasAttribute('data-keep-next');
}

/** The index of the first of the blocks or rows that must share a page with the one at `index`. */
export function startOfKept(elements, index) {
  let start = index;
  while (keepsWithNext(elements[start - 1])) {
    start--;
  }
  return start;
}
