import {when} from 'mobx';
import FakeAiClient from '../FakeAiClient';
import {docx, p} from './docx';
import {settle, startStore} from './store';

const LEASE =
  p('You must pay.') + p('We must repair.') + p('You recieve keys.');

/** The stores, with consent given, a FakeAiClient and a document open. */
export async function startAssistant({body = LEASE, file, ...services} = {}) {
  const ai = new FakeAiClient();
  const app = await startStore({ai, ...services});
  const {assistant, opening, settings} = app.root;
  settings.update({aiConsent: true});
  await opening.openFile(
    app.device.user.has(...(file ?? ['Lease.docx', await docx(body)])),
  );

  /** Taps a tab's action, and gives the tab's latest exchange. */
  async function begin(tab, question = '') {
    assistant.update({tab, question});
    await assistant.run();
    await settle();
    return assistant.latest;
  }

  async function run(...task) {
    const exchange = await begin(...task);
    await when(() => !assistant.is_busy);
    await settle();
    return exchange;
  }

  return {...app, ai, assistant, begin, run};
}
