import {connectToApp} from './bridge';
import {createCalls} from './calls';
import {Session} from './session';
import './css/index.css';

const session = new Session((event, payload) =>
  app.$callEvent('emit', event, payload),
);
const app = connectToApp(createCalls(session));
session.emit('ready');
