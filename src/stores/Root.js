import mapValues from 'lodash-es/mapValues';
import {flow, types} from 'mobx-state-tree';
import AiRequests from './AiRequests';
import Allowance from './Allowance';
import Assistant from './Assistant';
import Banner from './Banner';
import Converting from './Converting';
import Describing from './Describing';
import Dialogs from './Dialogs';
import Editor from './Editor';
import Explanations from './Explanations';
import Exporting from './Exporting';
import Find from './Find';
import FormPhoto from './FormPhoto';
import Gate from './Gate';
import Invoices from './Invoices';
import Links from './Links';
import MarkdownPreview from './MarkdownPreview';
import Network from './Network';
import OnDevice from './OnDevice';
import Opening from './Opening';
import Page from './Page';
import Pictures from './Pictures';
import Places from './Places';
import Recents from './Recents';
import Recognition from './Recognition';
import Recovery from './Recovery';
import Reports from './Reports';
import Review from './Review';
import Saving from './Saving';
import Scan from './Scan';
import Settings from './Settings';
import Sharing from './Sharing';
import Signature from './Signature';
import Templates from './Templates';
import Writing from './Writing';
import Zoom from './Zoom';

const STORES = {
  aiRequests: AiRequests,
  allowance: Allowance,
  assistant: Assistant,
  banner: Banner,
  converting: Converting,
  describing: Describing,
  dialogs: Dialogs,
  editor: Editor,
  explanations: Explanations,
  exporting: Exporting,
  find: Find,
  formPhoto: FormPhoto,
  gate: Gate,
  invoices: Invoices,
  links: Links,
  markdownPreview: MarkdownPreview,
  network: Network,
  onDevice: OnDevice,
  opening: Opening,
  page: Page,
  pictures: Pictures,
  places: Places,
  recents: Recents,
  recognition: Recognition,
  recovery: Recovery,
  reports: Reports,
  review: Review,
  saving: Saving,
  scan: Scan,
  settings: Settings,
  sharing: Sharing,
  signature: Signature,
  templates: Templates,
  writing: Writing,
  zoom: Zoom,
};

export default types
  .model(
    'Root',
    mapValues(STORES, type => types.optional(type, {})),
  )
  .volatile(() => ({is_loaded: false}))
  .actions(self => {
    const inEveryStore = action =>
      Promise.all(Object.keys(STORES).map(name => self[name][action]?.()));
    return {
      /** Each store may `load` its records, and then `start` once all are loaded. */
      start: flow(function* () {
        yield inEveryStore('load');
        self.is_loaded = true;
        yield inEveryStore('start');
      }),
    };
  });
