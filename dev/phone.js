import {AppRegistry} from 'react-native';
import {name} from '../app.json';
import endpoints from '../generated/endpoints.json';
import {createApp} from '../src';
import {clientsFor} from '../src/api';
import {device} from '../src/device';
import {standIns} from './stand_ins';

const {App} = createApp({device, ...standIns, ...clientsFor(endpoints)});

AppRegistry.registerComponent(name, () => App);
