import {flow, getEnv, getSnapshot, types} from 'mobx-state-tree';
import {BRIEF_SECTIONS} from '../enums/brief_sections';
import Citation from './Citation';
import Suggestion from './Suggestion';

const briefItemsOf = answer =>
  Object.keys(BRIEF_SECTIONS).flatMap(section =>
    (answer[section] ?? []).map(item => ({...item, section})),
  );

const isChange = ({original, replacement}) =>
  original !== '' && original !== replacement;

/** One request in the panel, and its answer as it stands against the open document. */
export default types
  .model('Exchange', {
    question: '',
    citations: types.array(Citation),
    suggestions: types.array(Suggestion),
  })
  .volatile(() => ({request: null}))
  .views(self => ({
    get answer() {
      return self.request.responseJson;
    },
    get usable() {
      return self.suggestions.filter(({preview}) => !preview?.problem);
    },
    get accepted() {
      return self.suggestions.filter(({accepted}) => accepted);
    },
  }))
  .actions(self => {
    const {page} = getEnv(self);
    const askPage = (call, list) =>
      list.length > 0 ? page.call(call, getSnapshot(list)) : [];

    return {
      setRequest(request) {
        self.request = request;
      },

      /** Takes an answer in, and resolves to it once it has been checked. */
      take: flow(function* (answer) {
        self.citations = answer.citations ?? briefItemsOf(answer);
        self.suggestions = (answer.suggestions ?? []).filter(isChange);
        yield self.check();
        return answer;
      }),

      check: flow(function* () {
        const [targets, previews] = yield Promise.all([
          askPage('locateCitations', self.citations),
          askPage('previewSuggestions', self.suggestions),
        ]);
        targets.forEach((target, index) => {
          self.citations[index].target = target;
        });
        previews.forEach((preview, index) =>
          self.suggestions[index].setPreview(preview),
        );
      }),

      acceptAll(isAccepted) {
        self.usable.forEach(suggestion => suggestion.accept(isAccepted));
      },

      /** Applies the accepted suggestions, which leave the list. Resolves to their number. */
      apply() {
        const applying = askPage('applySuggestions', self.suggestions);
        self.suggestions = self.suggestions.filter(({accepted}) => !accepted);
        return applying;
      },
    };
  });
