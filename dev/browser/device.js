import AsyncStorage from '@react-native-async-storage/async-storage';
import {Linking} from 'react-native';
import {onBackPress} from './back_button';
import {camera} from './camera';
import {cropPhoto} from './crop';
import {documents} from './documents';
import {files} from './files';
import {Menu} from './menu';
import {watchConnection} from './network';
import {PageView} from './page_view';
import {printToPdf} from './pdf';
import {leftoverPhotos, pickPhoto} from './photos';
import {recognizeLines} from './recognition';
import {toast} from './toast';

/** The browser's stand-in for src/device. */
export const device = {
  camera,
  cropPhoto,
  documents,
  files,
  leftoverPhotos,
  onBackPress,
  openUrl: url => Linking.openURL(url),
  pickPhoto,
  printToPdf,
  recognizeLines,
  storage: AsyncStorage,
  toast,
  watchConnection,
  Menu,
  PageView,
  SystemSymbol: null,
};
