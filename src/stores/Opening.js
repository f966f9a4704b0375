import {when} from 'mobx';
import {createQueue} from '../utils/queue';
import {MAX_FILE_MB, MB, SLOW_FILE_MB} from './enums/file_sizes';
import {earlierWork, failureToOpen, LARGE_FILE} from './messages/opening';
import {copyPathOf, newCopyUri} from './models/RecentDocument';
import {store} from './store';

/** Every way in which a document reaches the Editor. Each resolves to whether it opened. */
export default store('Opening').actions(self => {
  const inTurn = createQueue();

  async function begin(snapshot) {
    await when(() => self.root.is_loaded);
    const {recents, recovery} = self.root;
    const documentId = recents.withUri(snapshot.uri)?.id;
    return recovery.begin({documentId, ...snapshot});
  }

  async function copyIn(uri, path) {
    const {documents, files} = self.env.device;
    const copy = copyPathOf(uri, files);
    if (!copy) {
      await self.root.writing.repair(uri);
      await documents.copyIn(uri, path, MAX_FILE_MB * MB);
    } else if (await files.exists(copy)) {
      await files.copy(copy, path);
    } else {
      throw Object.assign(new Error('The copy is gone'), {code: 'unavailable'});
    }
  }

  async function prepare(document, obtain) {
    const {banner, editor} = self.root;
    const {device, navigator} = self.env;
    const hasPage = editor.is_open;
    banner.dismiss();
    // Screens above an open document stay, in case the next one can't be had.
    if (!hasPage) {
      navigator.showEditor();
    }
    await obtain?.();
    if (hasPage && editor.holds(document)) {
      navigator.showEditor();
    }
    if ((await device.files.size(document.original_path)) > SLOW_FILE_MB * MB) {
      banner.show(LARGE_FILE);
    }
  }

  const open = (document, obtain) =>
    inTurn(async () => {
      const {dialogs, editor, recovery} = self.root;
      if (editor.holds(document)) {
        return true;
      }
      // A question that is up belongs to what the user has left for this file.
      dialogs.dismissAll();
      const isOpen =
        (await editor.confirmLeave()) &&
        (await editor
          .open(document, () => prepare(document, obtain))
          .catch(error => self.report(error, document)));
      if (!isOpen) {
        recovery.release(document);
      }
      return Boolean(isOpen);
    });

  async function openAndList(document, obtain) {
    const {banner, recents, recovery} = self.root;
    if (!(await open(document, obtain))) {
      return false;
    }
    const earlier = recovery.offers.find(({uri}) => uri === document.uri);
    if (earlier) {
      banner.show(earlierWork(() => self.restore(earlier)));
    }
    await document.inTurn(() => recents.note(document));
    return true;
  }

  /** A second tap while one document is on its way does nothing. */
  const unlessBusy =
    action =>
    async (...args) =>
      !self.root.editor.arriving && action(...args);

  return {
    start() {
      self.env.device.documents.onIncoming(self.receive);
    },

    pickFile: () =>
      self.env.device.documents.pick().then(
        picked => Boolean(picked) && self.receive(picked),
        error => self.report(error, {name: 'that file'}),
      ),

    openFile: unlessBusy(({uri, name}) => self.receive({uri, name})),

    /** Takes `{text}` or a file. One that `isOnLoan` is copied at once, and the copy is listed. */
    async receive({uri, name, text, isOnLoan}) {
      const {files} = self.env.device;
      if (!uri) {
        const note = await begin({name: 'Shared text.txt'});
        return open(note, () =>
          note.writeOriginal(path => files.writeText(path, text)),
        );
      }
      const document = await begin({name, uri: isOnLoan ? newCopyUri() : uri});
      const obtain = () => document.writeOriginal(path => copyIn(uri, path));
      if (!isOnLoan) {
        return openAndList(document, obtain);
      }
      const copied = obtain();
      const giveBack = () => self.root.recents.letGo(uri);
      copied.then(giveBack, giveBack);
      return openAndList(document, () => copied);
    },

    /**
     * Opens a bundled .docx as a new, unsaved document. `fill(transfer)` may have the
     * page put content in first, and resolves to a transfer of the filled file.
     */
    openNew: unlessBusy(async ({asset, name = 'Untitled.docx', fill} = {}) => {
      const {page} = self.root;
      const document = await begin({name, beganBlank: !asset && !fill});
      async function create(path) {
        await self.env.device.files.copyTemplate(asset ?? 'blank.docx', path);
        if (fill) {
          await page.receiveFile(await fill(await page.sendFile(path)), path);
        }
      }
      const isOpen = await open(document, () => document.writeOriginal(create));
      if (isOpen && document.beganBlank) {
        page.tell('focus');
      }
      return isOpen;
    }),

    restore: unlessBusy(session => open(session)),

    /** Says why a document did not open, on the screen that the user came from. */
    report(error, {uri, name}) {
      const {banner, editor, recents} = self.root;
      const recent = recents.withUri(uri);
      const remove = () => {
        banner.dismiss();
        recents.remove(recent);
      };
      if (!editor.is_open) {
        self.env.navigator.leaveEditor();
      }
      banner.show(failureToOpen(error, name, recent && remove));
      return false;
    },
  };
});
