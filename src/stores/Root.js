import mapValues from 'lodash-es/mapValues';
import {flow, types} from 'mobx-state-tree';
import Banner from './Banner';
import Dialogs from './Dialogs';
import Editor from './Editor';
import Links from './Links';
import Opening from './Opening';
import Page from './Page';
import Recents from './Recents';
import Recovery from './Recovery';
import Saving from './Saving';
import Settings from './Settings';
import Sharing from './Sharing';
import Writing from './Writing';

const STORES = {
  banner: Banner,
  dialogs: Dialogs,
  editor: Editor,
  links: Links,
  opening: Opening,
  page: Page,
  recents: Recents,
  recovery: Recovery,
  saving: Saving,
  settings: Settings,
  sharing: Sharing,
  writing: Writing,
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
