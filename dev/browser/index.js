import {createRoot} from 'react-dom/client';
import {AppRegistry} from 'react-native';
import {name} from '../../app.json';
import {createApp} from '../../src';
import {followBrowserBack} from './back_button';
import {device} from './device';
import './installed_pictures';
import {Panel} from './panel';
import {services} from './services';

const {App, navigator} = createApp({device, ...services});

// `?unframed` fills any window with the app, to see it as on a tablet or on its side.
document.body.classList.toggle(
  'unframed',
  location.search.includes('unframed'),
);
followBrowserBack(navigator.ref);
AppRegistry.registerComponent(name, () => App);
AppRegistry.runApplication(name, {rootTag: document.getElementById('phone')});
createRoot(document.getElementById('panel')).render(<Panel />);
