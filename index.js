import {AppRegistry} from 'react-native';
import {name} from './app.json';
import endpoints from './generated/endpoints.json';
import {createApp} from './src';
import {clientsFor} from './src/api';
import {device} from './src/device';

const {App} = createApp({device, ...clientsFor(endpoints)});

AppRegistry.registerComponent(name, () => App);
