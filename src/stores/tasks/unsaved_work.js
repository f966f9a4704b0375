import {when} from 'mobx';
import {CANCEL} from '../Dialogs';

async function hasUnsavedWork({editor, page}) {
  await when(() => !editor.is_busy);
  return (
    editor.is_open &&
    (!editor.current.uri ||
      page.call('hasChanges').catch(() => editor.is_dirty))
  );
}

/** Resolves to 'saved' once nothing is unsaved, to 'discard', or to nothing if the user stays. */
export async function askAboutUnsavedWork(root) {
  const {dialogs, editor, saving} = root;
  // More may be typed while it saves.
  while (await hasUnsavedWork(root)) {
    const choice = await dialogs.ask({
      title: 'Unsaved changes',
      message: `Do you want to keep your changes to “${editor.document.name}”?`,
      choices: [
        {label: 'Save', value: 'save', kind: 'primary'},
        {label: 'Discard', value: 'discard', kind: 'danger'},
        CANCEL,
      ],
    });
    if (choice !== 'save') {
      return choice;
    }
    if (!(await saving.save())) {
      return undefined;
    }
  }
  return 'saved';
}
