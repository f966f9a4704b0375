import {
  errorCodes,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import {NativeModules, Platform} from 'react-native';
import Share from 'react-native-share';

const {DeckleDocuments} = NativeModules;

const OPENABLE = [
  types.docx,
  types.doc,
  types.plainText,
  ...Platform.select({
    android: ['text/markdown', 'text/x-markdown', 'application/octet-stream'],
    ios: ['net.daringfireball.markdown', 'public.data'],
  }),
];

const DISMISSED = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

function noneIfDismissed(error) {
  if (DISMISSED.includes(error.code)) {
    return [];
  }
  throw error;
}

const urlOf = path =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

/** The user's own files. Their URIs keep working after a restart. */
export const documents = {
  /** Resolves to `{uri, name}`, or to null if the user backs out. */
  async pick() {
    const [picked] = await pick({
      mode: 'open',
      requestLongTermAccess: true,
      type: OPENABLE,
    }).catch(noneIfDismissed);
    return picked ? DeckleDocuments.keepAccess(picked.uri) : null;
  },

  /**
   * Puts a private file in a place that the user picks, and resolves as `pick` does.
   * iOS moves it there, since it grants no access to a file that it only copied.
   */
  async saveAs(path, {name, mimeType}) {
    const [saved] = await saveDocuments({
      sourceUris: [urlOf(path)],
      fileName: name,
      copy: false,
      mimeType,
    }).catch(noneIfDismissed);
    if (saved?.error) {
      throw new Error(saved.error);
    }
    return saved ? DeckleDocuments.keepAccess(saved.uri) : null;
  },

  /** Opens the share sheet. On Android the file must be in the cache. */
  share: (path, {mimeType}) =>
    Share.open({url: urlOf(path), type: mimeType, failOnCancel: false}),

  /**
   * Gives `listener` all that other apps hand over, also from before the app started:
   * `{text}`, or `{uri, name, isOnLoan}`. A file on loan can be read only for now.
   */
  async onIncoming(listener) {
    while (true) {
      listener(await DeckleDocuments.nextIncoming());
    }
  },

  /** Its error's code may be 'unavailable' or 'too-large'. */
  copyIn: (uri, path, maxBytes) => DeckleDocuments.copyIn(uri, path, maxBytes),
  canWrite: uri => DeckleDocuments.canWrite(uri),
  overwrite: (uri, path) => DeckleDocuments.overwrite(uri, path),
  /** Gives up access to a file. */
  release: uri => DeckleDocuments.releaseAccess(uri),
};
