import {undoStep} from '../commands/edit_command';
import {patternFor} from '../find/matches';
import {replaceMatches} from '../find/replace';
import {searchOf, setSearch} from '../plugins/search';
import {positionAtTop, revealIfHidden} from '../view/reveal';

export function findingCalls(session) {
  function update(changes) {
    const {view} = session;
    view.dispatch(setSearch(view.state.tr, changes));
    const current = searchOf(view.state)?.current;
    if (current) {
      revealIfHidden(view, current.from);
    }
  }

  /** Resolves to how many of the matches were replaced, and how many are locked. */
  function replace(matches, text) {
    const {view} = session;
    const free = matches.filter(match => !match.isLocked);
    undoStep(tr => replaceMatches(tr, free, text))(
      view.state,
      view.dispatch,
      view,
    );
    return {replaced: free.length, locked: matches.length - free.length};
  }

  return {
    find(query, {matchCase}) {
      const {view} = session;
      update({
        pattern: query && patternFor(query, matchCase),
        pos: searchOf(view.state)?.pos ?? positionAtTop(view),
      });
    },

    findNext(step) {
      const {matches, current} = searchOf(session.view.state) ?? {};
      if (current) {
        update({
          pos: matches.at(
            (current.index + step + matches.count) % matches.count,
          ).from,
        });
      }
    },

    replaceCurrent(text) {
      const {current} = searchOf(session.view.state);
      const outcome = replace(current ? [current] : [], text);
      update(
        current && {
          pos: current.isLocked ? current.to : current.from + text.length,
        },
      );
      return outcome;
    },

    replaceAll: text =>
      replace(searchOf(session.view.state).matches.between(0, Infinity), text),
  };
}
