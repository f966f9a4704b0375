import {Fragment} from 'prosemirror-model';
import {nodes, schema} from './schema';

export const isChip = node =>
  node.type === nodes.chip || node.type === nodes.block_chip;

export const isMarker = node => node?.type === nodes.marker;

export const isSectionBreak = node =>
  node?.type === nodes.chip && node.attrs.kind === 'section';

export const isNoteReference = node =>
  isChip(node) && ['footnote', 'endnote', 'comment'].includes(node.attrs.kind);

/** What shows but no edit may change: a chip, or a paragraph in a locked control. */
export const isLocked = node => isChip(node) || Boolean(node.attrs.lock);

/** What every edit must leave in the document. */
export const isKept = node => isLocked(node) || isMarker(node);

/** The nodes that a chip displays: blocks for a text box, inline nodes otherwise. */
export const shownContent = chip => Fragment.fromJSON(schema, chip.attrs.shown);
