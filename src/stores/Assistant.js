import {reaction} from 'mobx';
import {flow} from 'mobx-state-tree';
import {counted} from '../utils/counted';
import {changesText} from './enums/ai_actions';
import AiRequest from './models/AiRequest';
import Exchange from './models/Exchange';
import {store} from './store';
import {cloudAnswer} from './tasks/cloud_answer';

const TURNS_REMEMBERED = 6;

const FOR_EACH_DOCUMENT = {
  tab: 'brief',
  scope: 'selection',
  question: '',
  exchanges: [],
  was_stopped: false,
  stays_on_device: false,
};

/** The AI panel. What it holds outlasts the sheet, and ends with the document. */
export default store('Assistant')
  .volatile(() => ({...FOR_EACH_DOCUMENT, tone: 'formal'}))
  .views(self => ({
    get is_on_device() {
      return self.stays_on_device || self.root.settings.onDeviceOnly;
    },
    /** The open tab's exchanges: a conversation in Ask, and one at most elsewhere. */
    get shown() {
      return self.exchanges.filter(({request}) => request.action === self.tab);
    },
    get latest() {
      return self.shown.at(-1);
    },
    get is_busy() {
      return self.shown.some(({request}) => request.is_pending);
    },
    get needs_converting() {
      return (
        changesText(self.tab) && self.root.editor.document?.format === 'doc'
      );
    },
    get needs_cloud() {
      return self.tab === 'rewrite' && self.is_on_device;
    },
    /** What stopped the last action, for as long as it still would. */
    get obstacle() {
      const {gate} = self.root;
      const matters = self.was_stopped || !gate.is_set_up;
      return matters && !self.is_on_device ? gate.obstacle : null;
    },
  }))
  .actions(self => {
    const history = () =>
      self.shown
        .filter(({answer}) => answer)
        .slice(-TURNS_REMEMBERED)
        .map(({question, answer}) => ({question, answer: answer.answer}));

    function inCloud(fields, exchange) {
      const {gate, page} = self.root;
      const {tone, scope} = self;
      const {question} = exchange;
      const task = {...fields, question, tone, scope, history: history()};
      return gate.send(fields, (ai, options) =>
        cloudAnswer({ai, page}, task, options).then(exchange.take),
      );
    }

    async function onDevice(fields, exchange) {
      const request = AiRequest.create({...fields, usedCloud: false});
      self.root.aiRequests.run(request, () =>
        self.root.onDevice[fields.action](exchange.question).then(
          exchange.take,
        ),
      );
      return request;
    }

    function forget(exchange) {
      self.exchanges = self.exchanges.filter(other => other !== exchange);
    }

    return {
      start() {
        reaction(() => self.root.editor.document, self.reset);
      },

      reset() {
        self.exchanges.forEach(({request}) => request.cancel());
        self.update(FOR_EACH_DOCUMENT);
      },

      /** Readies the panel, and resolves to whether it may show. Nothing is sent. */
      open: flow(function* () {
        const {allowance, gate} = self.root;
        self.update({was_stopped: false, scope: 'selection'});
        allowance.refresh();
        yield Promise.all(self.exchanges.map(exchange => exchange.check()));
        return (
          self.is_on_device || (yield gate.askConsent({offersOnDevice: true}))
        );
      }),

      switchToDevice() {
        self.stays_on_device = true;
      },

      switchToCloud: flow(function* () {
        if (yield self.root.gate.askConsent()) {
          self.root.settings.update({onDeviceOnly: false});
          self.update({stays_on_device: false, was_stopped: false});
        }
      }),

      /** Runs the open tab's action, or runs `earlier` again in its place. */
      run: flow(function* (earlier) {
        const isAsk = self.tab === 'ask';
        const question = earlier?.question ?? self.question.trim();
        if (self.is_busy || (isAsk && !question)) {
          return;
        }
        const {editor, page} = self.root;
        const fields = {action: self.tab, documentId: editor.document.id};
        const exchange = Exchange.create(isAsk ? {question} : {}, {page});
        const send = self.is_on_device ? onDevice : inCloud;
        exchange.setRequest(yield send(fields, exchange));
        self.was_stopped = !exchange.request;
        if (exchange.request) {
          forget(isAsk ? earlier : self.latest);
          self.exchanges = [...self.exchanges, exchange];
          self.question = isAsk && !earlier ? '' : self.question;
        }
      }),

      showSource({target}) {
        self.root.markdownPreview.hide();
        self.root.page.tell('showParagraph', target);
      },

      applySelected: flow(function* () {
        const exchange = self.latest;
        const applying = self.root.editor.workOn(exchange.apply);
        if (exchange.suggestions.length === 0) {
          forget(exchange);
        }
        const count = yield applying;
        self.env.device.toast(`${counted(count, 'change')} applied`);
      }),
    };
  });
