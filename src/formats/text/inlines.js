import {nodes, schema} from '../document/schema';

/** A line's inline nodes. Unlike a Word paragraph, it may hold any control character. */
export const inlinesOf = line =>
  line
    .split(/(\t)/)
    .filter(Boolean)
    .map(piece => (piece === '\t' ? nodes.tab.create() : schema.text(piece)));
