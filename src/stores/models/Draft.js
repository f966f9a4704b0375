import pick from 'lodash-es/pick';
import {types} from 'mobx-state-tree';
import {templateWithId} from '../templates/catalogue';
import Answers from './Answers';
import DraftEntry from './DraftEntry';

const TYPED = ['text', 'date', 'number', 'multiline'];

/** A template's form as the user left it. Its id is the template's. */
export default Answers.named('Draft')
  .props({
    id: types.identifier,
    entries: types.array(DraftEntry),
    // A document was created from it, and nothing has been typed since.
    isUsed: false,
  })
  .volatile(() => ({was_refused: false}))
  .views(self => ({
    get draft() {
      return self;
    },
    get template() {
      return templateWithId(self.id);
    },
    get fields() {
      return self.template.fields;
    },
    get groups() {
      return self.fields.filter(({type}) => type === 'group');
    },
    /** The store that carries details from one document to the next, if any does. */
    get memory() {
      return self.root[self.template.memory];
    },
    get is_counted() {
      return true;
    },

    entriesOf: key => self.entries.filter(entry => entry.group === key),

    countedIn: key => self.entriesOf(key).filter(entry => entry.is_counted),

    needsEntry(entry) {
      const {atLeastOne} = self.groups.find(({key}) => key === entry.group);
      const entries = self.entriesOf(entry.group);
      return (
        Boolean(atLeastOne) &&
        entry === entries[0] &&
        entries.every(each => each.is_blank)
      );
    },

    get values() {
      const groups = self.groups.map(({key}) => [
        key,
        self.countedIn(key).map(entry => entry.reading.values),
      ]);
      return {...self.reading.values, ...Object.fromEntries(groups)};
    },

    get figures() {
      return self.template.figures?.(self.values);
    },

    /** Every text input from the top down, as `{id, answers, field}`. */
    get inputs() {
      const inputsOf = answers =>
        answers.reading.shown.flatMap(field => {
          if (field.type === 'group') {
            return self.entriesOf(field.key).flatMap(inputsOf);
          }
          return TYPED.includes(field.type)
            ? [{id: answers.inputIdOf(field), answers, field}]
            : [];
        });
      return inputsOf(self);
    },

    inputAfter: id =>
      self.inputs[self.inputs.findIndex(input => input.id === id) + 1],

    get first_wrong_input() {
      return self.inputs.find(
        ({answers, field}) =>
          answers.is_counted && answers.reading.errors[field.key],
      );
    },
  }))
  .actions(self => ({
    addEntry({key, fields}) {
      const carried = fields.filter(field => field.carriesOver);
      const texts = pick(
        self.entriesOf(key).at(-1)?.texts.toJSON(),
        carried.map(field => field.key),
      );
      self.entries.push({group: key, texts});
    },

    removeEntry(entry) {
      const group = self.groups.find(({key}) => key === entry.group);
      self.entries.remove(entry);
      if (group.atLeastOne && self.entriesOf(group.key).length === 0) {
        self.addEntry(group);
      }
      self.markEdited();
    },

    /** Empties the form, and leaves a blank entry in each group. */
    clear() {
      self.texts.clear();
      self.entries.replace(self.groups.map(({key}) => ({group: key})));
      self.isUsed = self.was_refused = false;
    },

    markEdited() {
      self.isUsed = false;
    },

    markRefused() {
      self.was_refused = true;
    },

    markUsed() {
      self.isUsed = true;
      self.was_refused = false;
    },

    /** Lets a field show what is offered again. */
    forget(key) {
      self.texts.delete(key);
    },
  }));
