import AsyncStorage from '@react-native-async-storage/async-storage';
import {Linking} from 'react-native';
import {onBackPress} from './back_button';
import {documents} from './documents';
import {files} from './files';
import {Menu} from './menu';
import {PageView} from './page_view';
import {pickPhoto} from './photos';
import {toast} from './toast';

/** The browser's stand-in for src/device. */
export const device = {
  documents,
  files,
  onBackPress,
  openUrl: url => Linking.openURL(url),
  pickPhoto,
  storage: AsyncStorage,
  toast,
  Menu,
  PageView,
  SystemSymbol: null,
};
