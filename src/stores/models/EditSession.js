import {types} from 'mobx-state-tree';
import {build} from '../../../generated/editor_build.json';
import {createAppender} from '../../utils/appender';
import {nameForFormat} from '../../utils/file_names';
import {newId} from '../../utils/ids';
import {createQueue} from '../../utils/queue';
import {FORMATS} from '../enums/formats';
import {stored} from '../persist';
import {store} from '../store';

const ORIGINAL = 'original';

const newJournal = () => ({file: `steps-${newId()}`, build});

const unedited = file => ({file, edits: 0, isCurrent: true});

/** One edit of a document, from opening to closing. Its large fields name files in its folder. */
export default store('EditSession', {
  sessionId: types.optional(types.identifier, () => newId()),
  documentId: types.optional(types.string, () => newId()),
  name: types.string,
  // None until a new document is first saved.
  uri: types.maybeNull(types.string),
  // Unknown until the page has read the bytes.
  format: types.maybeNull(types.enumeration(Object.keys(FORMATS))),
  beganBlank: false,
  dirty: false,
  // What the user's file holds: the first so many edits, with this hash.
  savedEdits: types.optional(types.maybeNull(types.integer), 0),
  savedHash: types.maybeNull(types.string),
  // The bytes that every save starts from.
  untouchedParts: types.frozen({file: ORIGINAL}),
  // The journal of every edit since, which only the build that wrote it can replay.
  undoStack: types.optional(types.frozen(), newJournal),
  // The latest draft: the whole document after a number of edits.
  parsedModel: types.frozen(unedited(ORIGINAL)),
})
  .views(self => ({
    get id() {
      return self.documentId;
    },
    get folder() {
      return `${self.env.device.files.dataFolder}/sessions/${self.sessionId}`;
    },
    get original_path() {
      return `${self.folder}/${self.untouchedParts.file}`;
    },
    get steps_path() {
      return `${self.folder}/${self.undoStack.file}`;
    },
    get draft_path() {
      return `${self.folder}/${self.parsedModel.file}`;
    },
    get was_shown() {
      return Boolean(self.format);
    },
    get can_replay() {
      return self.undoStack.build === build;
    },
    /** The `{name, mimeType}` under which it goes to other apps. */
    get outward() {
      const {mimeType} = FORMATS[self.format];
      return {name: nameForFormat(self.name, self.format), mimeType};
    },
  }))
  .volatile(self => ({
    edit_count: 0,
    /** Runs work that needs the folder, which is removed only after it. */
    inTurn: createQueue(),
    journal: createAppender(
      lines => self.env.device.files.appendText(self.steps_path, lines),
      () => self.root.recovery.warnOfNoBackup(),
    ),
  }))
  .actions(self => ({
    writeOriginal: writeTo =>
      self.inTurn(async () => {
        await self.env.device.files.makeFolder(self.folder);
        await writeTo(self.original_path);
      }),

    record({lines, count}) {
      self.journal.add(lines);
      self.edit_count = count;
      if (self.parsedModel.isCurrent) {
        self.parsedModel = {...self.parsedModel, isCurrent: false};
      }
    },

    /** The hash that the user's file has, unless another app has changed it. */
    async expectedHash() {
      if (!self.savedHash) {
        const {files} = self.env.device;
        self.update({
          savedHash: await files.hash(`${self.folder}/${ORIGINAL}`),
        });
      }
      return self.savedHash;
    },

    /** Writes the document on screen to a new draft. The last goes once no record names it. */
    async writeDraft() {
      const {page, recovery} = self.root;
      const {files} = self.env.device;
      const {draft_path: last} = self;
      const file = `draft-${newId()}`;
      const path = `${self.folder}/${file}`;
      const {transfer, edits} = await page.call('exportDraft', self.sessionId);
      await page.receiveFile(transfer, path).catch(async error => {
        await files.remove(path);
        throw error;
      });
      self.update({
        parsedModel: {file, edits, isCurrent: edits === self.edit_count},
      });
      await stored(recovery)
        .then(() => last !== self.original_path && files.remove(last))
        .catch(() => {});
    },

    markSaved({hash, edits}) {
      const draft = self.parsedModel;
      self.savedHash = hash;
      self.savedEdits = edits;
      self.dirty = !(draft.isCurrent && draft.edits === edits);
    },

    /** Carries on from the draft, without the edits that led to it. */
    startFromDraft() {
      const {file, edits} = self.parsedModel;
      self.untouchedParts = {file};
      self.undoStack = newJournal();
      self.parsedModel = unedited(file);
      self.savedEdits = edits === self.savedEdits ? 0 : null;
    },
  }));
