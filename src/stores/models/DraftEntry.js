import {getParent, types} from 'mobx-state-tree';
import {newId} from '../../utils/ids';
import Answers from './Answers';

/** One job, invoice line or other repeat of a group's fields. */
export default Answers.named('DraftEntry')
  .props({
    id: types.optional(types.identifier, () => newId()),
    group: types.string,
  })
  .views(self => ({
    get draft() {
      return getParent(self, 2);
    },
    get fields() {
      return self.draft.fields.find(({key}) => key === self.group).fields;
    },
    get is_blank() {
      return self.fields.every(
        field => field.carriesOver || !self.textOf(field).trim(),
      );
    },
    /** A blank entry is left out of the document, unless the group can't do without it. */
    get is_counted() {
      return !self.is_blank || self.draft.needsEntry(self);
    },
  }));
