import './set_immediate';
import {connectToApp} from './bridge';
import {createCalls} from './calls';
import {Session} from './session';
import {warmUp} from './warm_up';
import './css/index.css';

const IDLE_MS = 100;

const session = new Session((event, payload) =>
  app.$callEvent('emit', event, payload),
);
const app = connectToApp(createCalls(session));
// Its source is megabytes that the page has no more use for.
document.currentScript.remove();
session.emit('ready');
// A page that was started for a waiting file has better things to do.
const isIdle = () => session.transfers.lastHandle === 0;
setTimeout(() => isIdle() && warmUp(isIdle), IDLE_MS);
