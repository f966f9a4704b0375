import {flow, types} from 'mobx-state-tree';
import {safeFileName} from '../utils/file_names';
import {CANCEL} from './Dialogs';
import Draft from './models/Draft';
import {persist} from './persist';
import {store} from './store';
import {contentOf} from './templates/content';

const fileNameOf = ({template, values}) =>
  safeFileName(
    `${template.fileName(values).join(' - ').replaceAll('/', '-')}.docx`,
  );

/** The templates' forms, and the way from a form to a document. */
export default store('Templates', {drafts: types.array(Draft)})
  .volatile(() => ({is_creating: false}))
  .views(self => ({
    draftOf: id => self.drafts.find(draft => draft.id === id),
  }))
  .actions(self => ({
    load: () => persist(self, 'TemplateDraft'),

    openForm(id) {
      const isNew = !self.draftOf(id);
      if (isNew) {
        self.drafts.push({id});
      }
      const draft = self.draftOf(id);
      // A resume is there to be revised, but the next invoice is another sale.
      if (isNew || (draft.memory && draft.isUsed)) {
        draft.clear();
      }
      self.env.navigator.show('TemplateForm', {id});
      return self.root.formPhoto.openFor(draft);
    },

    /** Resolves to whether the filled document opened. */
    create: flow(function* (draft) {
      if (draft.first_wrong_input) {
        draft.markRefused();
        return false;
      }
      if (self.is_creating) {
        return false;
      }
      const {formPhoto, opening, page} = self.root;
      const content = contentOf(draft.template, draft.values);
      self.is_creating = true;
      const isOpen = yield opening.openNew({
        asset: draft.template.bodyAsset,
        name: fileNameOf(draft),
        fill: transfer =>
          page.call('fillTemplate', transfer, content, formPhoto.data_url),
      });
      self.is_creating = false;
      if (isOpen) {
        draft.memory?.remember(draft);
        draft.markUsed();
      }
      return isOpen;
    }),

    async removeEntry(entry, title) {
      const isMeant =
        entry.is_blank ||
        (await self.root.dialogs.confirm({
          title: `Remove ${title}?`,
          message: 'What you typed in it will be deleted.',
          verb: 'Remove',
        }));
      if (isMeant) {
        entry.draft.removeEntry(entry);
      }
    },

    async clearForm(draft) {
      const {dialogs, formPhoto} = self.root;
      const choice = await dialogs.ask({
        title: 'Clear this form?',
        message: 'Documents that you made from it stay as they are.',
        choices: [
          {label: 'Clear', value: 'form', kind: 'danger'},
          draft.memory && {
            label: 'Also forget the seller and buyers',
            value: 'parties',
            kind: 'danger',
          },
          CANCEL,
        ].filter(Boolean),
      });
      if (choice === 'parties') {
        draft.memory.forgetParties();
      }
      if (choice) {
        draft.clear();
        await formPhoto.remove();
      }
    },
  }));
