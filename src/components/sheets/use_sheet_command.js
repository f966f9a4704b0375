import {useEffect, useRef} from 'react';
import {SheetManager, useSheetIDContext} from 'react-native-actions-sheet';
import {useStore} from '../../stores/context';

/**
 * Gives a function that closes this sheet and runs a command. The command waits until the
 * sheet is unmounted, since only then can the document take the focus back.
 */
export function useSheetCommand() {
  const {editor} = useStore();
  const sheetId = useSheetIDContext();
  const runChosen = useRef(null);
  useEffect(() => () => runChosen.current?.(), []);
  return (command, options) => {
    runChosen.current = () => editor.run(command, options);
    SheetManager.hide(sheetId);
  };
}
