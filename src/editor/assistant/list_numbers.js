import {ListCounter} from '../../formats/layout/list_counter';

/** Gives a function from a paragraph to the number that Word puts before it, or ''. */
export function listNumbers(doc, {styles}) {
  const labels = new ListCounter(styles).labelsIn(doc);
  return paragraph =>
    labels.has(paragraph) && styles.listItem(paragraph.attrs).kind !== 'bullet'
      ? labels.get(paragraph).replace(/\s+/g, ' ').trim()
      : '';
}
