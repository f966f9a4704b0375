import {clientsFor} from '../../src/api';
import {standIns} from '../stand_ins';

const clients = clientsFor(window.endpoints);

export const services = {...standIns, ...clients};

export const SERVICE_STAND_INS = [
  !clients.ai && 'AI: simple rules, until DECKLE_AI_URL is set.',
  !clients.reporter && 'Reports: dropped, until DECKLE_REPORT_URL is set.',
  'Ads: a test banner, and a reward at once.',
].filter(Boolean);
