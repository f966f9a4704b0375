import {Plugin, PluginKey} from 'prosemirror-state';
import {Decoration, DecorationSet} from 'prosemirror-view';
import {Matches} from '../find/matches';
import {drawnRange} from './near_screen';

const key = new PluginKey('search');

/** `{pattern, pos, matches, current}` while a search is on. `current` is the first match from `pos`. */
export const searchOf = state => key.getState(state);

/** Changes the search's `pattern`, or its `pos`. No pattern ends it. */
export const setSearch = (tr, changes) => tr.setMeta(key, changes);

function decorations(state) {
  const {matches, current} = searchOf(state) ?? {};
  const {from, to} = drawnRange(state);
  const highlight = match =>
    Decoration.inline(match.from, match.to, {
      class: match.index === current.index ? 'match current' : 'match',
    });
  return (
    matches &&
    DecorationSet.create(state.doc, matches.between(from, to).map(highlight))
  );
}

/** Highlights what is being searched for, and tells the app how many there are. */
export const search = session =>
  new Plugin({
    key,
    state: {
      init: () => null,
      apply(tr, before) {
        const {pattern, pos} = {
          pattern: before?.pattern,
          pos: before && tr.mapping.map(before.pos),
          ...tr.getMeta(key),
        };
        if (!pattern) {
          return null;
        }
        const isSame = pattern === before?.pattern && !tr.docChanged;
        const matches = isSame
          ? before.matches
          : new Matches(tr.doc, pattern, session.file);
        return {
          pattern,
          pos,
          matches,
          current: matches.at(matches.indexFrom(pos)),
        };
      },
    },
    props: {decorations},
    view: () => ({
      update({state}, previous) {
        const [now, before] = [state, previous].map(searchOf);
        if (
          now?.matches.count !== before?.matches.count ||
          now?.current?.index !== before?.current?.index
        ) {
          session.emit('found', {
            count: now?.matches.count ?? 0,
            index: now?.current?.index ?? 0,
          });
        }
      },
    }),
  });
