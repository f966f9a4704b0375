import {connectToApp} from './bridge';
import {createCalls} from './calls';
import {Session} from './session';
import './css/index.css';

const session = new Session((event, payload) =>
  app.$callEvent('emit', event, payload),
);
const app = connectToApp(createCalls(session));
// Its source is megabytes that the page has no more use for.
document.currentScript.remove();
session.emit('ready');
