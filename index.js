import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {createApp} from './src';
import {device} from './src/device';

const {App} = createApp({device});

AppRegistry.registerComponent(name, () => App);
