import {blocksOf} from '../../document/groups';
import {nodes} from '../../document/schema';
import {appending, insertion, removal} from '../../xml/splice';
import {filledPlaceholders, placeAmong, rescueFrame} from './frame';
import {declaringLocalPrefixes, declaringWordPrefix} from './prefixes';
import {headEdits, writeNode} from './write_blocks';

const startOf = node => node.attrs.sourceXmlRef?.[0];

/** Pairs each node with the original that it stands for, if it is still in its place. */
function pairUp(current, originals) {
  const byStart = new Map(originals.map(node => [startOf(node), node]));
  let passed = -1;
  return current.map(node => {
    const original = startOf(node) > passed && byStart.get(startOf(node));
    passed = original ? startOf(node) : passed;
    return {node, original};
  });
}

/** Finds the edits that turn one level of the source into the nodes that it holds now. */
class Differ {
  edits = [];
  written = [];

  constructor(file) {
    this.file = file;
  }

  write(node, isNew) {
    this.written.push(node);
    const xml = declaringWordPrefix(
      writeNode(node, this.file, isNew),
      this.file,
    );
    return declaringLocalPrefixes(xml, this.file);
  }

  /**
   * `outer` is where the level's parent starts. `tableEnd` is where the table ends,
   * when the level is its rows or a row's cells.
   */
  compareLevel(current, originals, {outer, tableEnd}) {
    const pairs = pairUp(current, originals);
    const staying = new Set(pairs.map(pair => pair.original));
    let previous = null;
    let added = [];
    const insertAdded = next => {
      const places = placeAmong(
        added,
        {previous, next, originals, outer},
        this.file,
      );
      added.forEach((node, index) =>
        this.edits.push(insertion(places[index], this.write(node, true))),
      );
      added = [];
      previous = next;
    };
    for (const {node, original} of pairs) {
      if (original) {
        insertAdded(original);
        this.compare(node, original, tableEnd);
      } else {
        added.push(node);
      }
    }
    insertAdded(null);

    const gone = originals.filter(node => !staying.has(node));
    if (gone.length > 0) {
      const level = {gone, originals, outer, tableEnd, edits: this.edits};
      for (const {from, to, rescued} of rescueFrame(level, this.file)) {
        this.edits.push(removal(from, to), insertion(tableEnd ?? to, rescued));
      }
    }
  }

  compare(node, original, tableEnd) {
    if (node.eq(original)) {
      return;
    }
    const [from, to] = original.attrs.sourceXmlRef;
    const children = node.isTextblock ? [] : original.children.filter(startOf);
    if (children.length === 0) {
      this.edits.push({from, to, xml: this.write(node, false)});
      return;
    }
    if (!node.sameMarkup(original)) {
      this.edits.push(...headEdits(node, original, this.file));
    }
    const end = node.type === nodes.table ? to : tableEnd;
    this.compareLevel(node.children, children, {
      outer: from,
      tableEnd: node.type === nodes.cell ? null : end,
    });
  }
}

/** The edits to the main part's source that make its body `doc`. */
export function bodyEdits(file, doc) {
  if (doc.eq(file.doc)) {
    return [];
  }
  const differ = new Differ(file);
  const originals = blocksOf(file.doc).filter(startOf);
  if (originals.length === 0) {
    const xml = blocksOf(doc)
      .map(node => differ.write(node, true))
      .join('');
    const [section] = file.body.children;
    return [
      section
        ? insertion(section.start, xml)
        : appending(file.source, file.body, xml),
    ];
  }
  differ.compareLevel(blocksOf(doc), originals, {outer: 0, tableEnd: null});
  return [...differ.edits, ...filledPlaceholders(differ.written, file)];
}
