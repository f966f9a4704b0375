import {
  errorCodes,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import {NativeModules} from 'react-native';

const {DeckleDocuments} = NativeModules;

const DISMISSED = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

function noneIfDismissed(error) {
  if (DISMISSED.includes(error.code)) {
    return [];
  }
  throw error;
}

/** The user's own files. Their URIs keep working after a restart. */
export const documents = {
  /** Resolves to `{uri, name}`, or to null if the user backs out. */
  async pick() {
    const [picked] = await pick({
      mode: 'open',
      requestLongTermAccess: true,
      type: [types.docx],
    }).catch(noneIfDismissed);
    return picked ? DeckleDocuments.keepAccess(picked.uri) : null;
  },

  /** Copies a private file to a place that the user picks. Resolves as `pick` does. */
  async saveAs(path, {name, mimeType}) {
    const [saved] = await saveDocuments({
      sourceUris: [`file://${encodeURI(path)}`],
      fileName: name,
      copy: true,
      mimeType,
    }).catch(noneIfDismissed);
    if (saved?.error) {
      throw new Error(saved.error);
    }
    return saved ? DeckleDocuments.keepAccess(saved.uri) : null;
  },

  copyIn: (uri, path) => DeckleDocuments.copyIn(uri, path),
  overwrite: (uri, path) => DeckleDocuments.overwrite(uri, path),
};
