import {SheetManager, useSheetIDContext} from 'react-native-actions-sheet';
import {useStore} from '../../stores/context';

/** Gives a function that closes this sheet and then runs a command, so the document regains the focus. */
export function useSheetCommand() {
  const {editor} = useStore();
  const sheetId = useSheetIDContext();
  return async (command, options) => {
    await SheetManager.hide(sheetId);
    editor.run(command, options);
  };
}
