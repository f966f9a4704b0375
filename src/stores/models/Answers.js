import isEqual from 'lodash-es/isEqual';
import memoize from 'lodash-es/memoize';
import {computed} from 'mobx';
import {types} from 'mobx-state-tree';
import {store} from '../store';
import {readFields} from '../templates/read_fields';

function describeInput(answers, field) {
  const {values, errors} = answers.reading;
  const text = answers.textOf(field);
  const value = values[field.key];
  const isDue =
    text.trim() || (answers.draft.was_refused && answers.is_counted);
  const completions = field.complete?.(text.trim()) ?? [];
  return {
    text,
    error: isDue ? errors[field.key] : undefined,
    hint: (value && field.explain?.(value, values)) || field.hint,
    suggestions: completions.map(label => ({
      label,
      texts: {[field.key]: label},
    })),
    ...answers.memory?.adviceOn(field, answers),
  };
}

/** What is typed in a set of fields. A model built on it adds `fields`, `draft` and `is_counted`. */
export default store('Answers', {texts: types.map(types.string)})
  .views(self => {
    // Compared by value, so that a keystroke redraws only the inputs that it changes.
    const inputs = memoize(field =>
      computed(() => describeInput(self, field), {equals: isEqual}),
    );
    return {
      /** An offer is not stored, so that today's date stays today's. */
      textOf: ({key, offer}) =>
        self.texts.get(key) ?? self.memory?.offers[key] ?? offer?.() ?? '',

      get reading() {
        return readFields(self.fields, self.textOf);
      },

      /** `{text, error, hint, suggestions}`, where a suggestion is `{label, texts}`. */
      inputFor: field => inputs(field).get(),

      /** Tells an input from those of the same field in other entries. */
      inputIdOf: ({key}) => `${self.id}.${key}`,
    };
  })
  .actions(self => ({
    /** Takes texts by their field's key. */
    enter(texts) {
      self.texts.merge(texts);
      self.draft.markEdited();
    },
  }));
