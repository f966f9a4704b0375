import {CANCEL} from './Dialogs';
import {store} from './store';

/** Save and Save as. Each resolves to whether the document was saved. */
export default store('Saving')
  .volatile(() => ({is_saving: false}))
  .actions(self => {
    const askAboutConflict = ({name}) =>
      self.root.dialogs.ask({
        title: 'This file has changed',
        message: `Another app has changed “${name}” since you opened it. Replacing it will undo those changes.`,
        choices: [
          {label: 'Save as', value: 'elsewhere', kind: 'primary'},
          {label: 'Replace', value: 'replace', kind: 'danger'},
          CANCEL,
        ],
      });

    async function writeElsewhere(document) {
      await document.writeDraft();
      const {draft_path, outward, parsedModel} = document;
      const saved = await self.root.writing.writeThroughPicker(
        draft_path,
        outward,
      );
      if (saved) {
        document.update({uri: saved.uri, name: saved.name});
        document.markSaved({hash: saved.hash, edits: parsedModel.edits});
      }
      return Boolean(saved);
    }

    async function replace(document, save) {
      const jobs = [
        document.expectedHash(),
        document.writeDraft(),
        save.backUp(),
      ];
      // None may still be writing when the failure of another is cleaned up.
      await Promise.allSettled(jobs);
      const [expectedHash] = await Promise.all(jobs);
      const choice =
        save.oldHash === expectedHash
          ? 'replace'
          : await askAboutConflict(document);
      if (choice === 'replace') {
        await save.commit();
        return true;
      }
      return choice === 'elsewhere' && writeElsewhere(document);
    }

    async function writeInPlace(document) {
      const {recents, writing} = self.root;
      const {uri} = document;
      const isOwn = uri && !recents.copyPath(document);
      if (!isOwn || !(await self.env.device.documents.canWrite(uri))) {
        return writeElsewhere(document);
      }
      await writing.repair(uri);
      const save = writing.begin(document);
      return save.inTurn(() =>
        replace(document, save).finally(() => writing.end(save)),
      );
    }

    async function announce(document) {
      const {banner, page, recents} = self.root;
      // A page that has restarted learns what was saved when it is given the document.
      const notice =
        page.is_ready && (await page.call('markDraftSaved').catch(() => null));
      self.env.device.toast('Saved');
      if (notice) {
        banner.show({message: notice});
      }
      await recents.note(document);
    }

    async function saveWith(write) {
      const {banner, editor} = self.root;
      const {current: document} = editor;
      if (self.is_saving || !document) {
        return false;
      }
      self.update({is_saving: true});
      if (banner.current?.tone === 'error') {
        banner.dismiss();
      }
      return document
        .inTurn(async () => {
          await editor.afterJobs();
          const isSaved = await write(document);
          if (isSaved) {
            await announce(document);
          }
          return isSaved;
        })
        .catch(self.report)
        .finally(() => self.update({is_saving: false}));
    }

    return {
      save: () => saveWith(writeInPlace),

      saveAs: () => saveWith(writeElsewhere),

      report({message}) {
        const {banner, editor} = self.root;
        banner.show({
          tone: 'error',
          title: 'Couldn’t save',
          message: `Nothing is lost. Try again, or save somewhere else.\n${message}`,
          actions: editor.is_open
            ? [{label: 'Save as', onPress: self.saveAs}]
            : [],
        });
        return false;
      },
    };
  });
