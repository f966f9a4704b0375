import AsyncStorage from '@react-native-async-storage/async-storage';
import {Linking} from 'react-native';
import {onBackPress} from './back_button';
import {documents} from './documents';
import {files} from './files';
import {Menu} from './menu';
import {PageView} from './page_view';
import {pickPhoto} from './photos';
import {SystemSymbol} from './system_symbol';
import {toast} from './toast';

/** All that only a phone can do. Decisions belong above this line, in the stores. */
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
  SystemSymbol,
};
