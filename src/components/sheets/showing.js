import {SheetManager} from 'react-native-actions-sheet';

/** Gives an `onPress` that shows a sheet. */
export const showing = sheet => () => SheetManager.show(sheet);

export const showLinkSheet = async ({links}) =>
  SheetManager.show('link', {payload: await links.draft()});
