import {isSectionBreak} from '../document/chips';
import {findAll} from '../document/walk';
import {parseXml} from '../xml/parse_xml';
import {child, childrenNamed, descendants} from '../xml/query';
import {tag} from '../xml/write_xml';
import {createContext} from './read/context';
import {readBlocks} from './read/read_blocks';
import {partOfKind, readRelatedXml, readRelationships} from './relationships';

/* The parts beside the body. They are read when asked for, and never written. */

async function openPart({zip}, part) {
  const source = await zip.readText(part);
  const context = createContext(
    source,
    await readRelationships(zip, part),
    readBlocks,
  );
  return {
    root: parseXml(source),
    blocksIn: element => readBlocks(element.children, context),
  };
}

/** Each section's w:sectPr element, in order. */
export const sectionsOf = file =>
  [
    ...findAll(file.doc, isSectionBreak).map(chip =>
      parseXml(tag('w:sectPr', {}, chip.attrs.detail)),
    ),
    child(file.body, 'w:sectPr'),
  ].filter(Boolean);

/** The blocks of the header or footer that a section refers to. */
export async function readHeaderOrFooter(file, relationshipId) {
  const part = file.relationships.get(relationshipId)?.part;
  if (!part) {
    return [];
  }
  const {root, blocksIn} = await openPart(file, part);
  return blocksIn(root);
}

/** Every 'footnote', 'endnote' or 'comment' by its id, as `{blocks, element}`. */
export async function readNotes(file, kind) {
  const part = partOfKind(file.relationships, `${kind}s`);
  if (!part) {
    return new Map();
  }
  const {root, blocksIn} = await openPart(file, part);
  return new Map(
    childrenNamed(root, `w:${kind}`).map(element => [
      element.attrs['w:id'],
      {element, blocks: blocksIn(element)},
    ]),
  );
}

/** A note, or the whole conversation that a comment is part of. */
export async function readThread(file, kind, id) {
  const notes = await readNotes(file, kind);
  const links =
    kind === 'comment' ? await readRelatedXml(file, 'commentsExtended') : null;
  const parents = new Map(
    links?.children.map(({attrs}) => [
      attrs['w15:paraId'],
      attrs['w15:paraIdParent'],
    ]),
  );
  const threadOf = ({element}) => {
    const own = descendants(element, 'w:p').at(-1)?.attrs['w14:paraId'];
    return parents.get(own) ?? own ?? element;
  };
  return notes.has(id)
    ? [...notes.values()].filter(
        note => threadOf(note) === threadOf(notes.get(id)),
      )
    : [];
}
