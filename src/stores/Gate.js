import {flow} from 'mobx-state-tree';
import AiRequest from './models/AiRequest';
import {store} from './store';

const CONSENT = {
  title: 'Use the cloud assistant?',
  message:
    'When you tap an AI action, the document’s text and what you type are sent to a cloud AI service. Nothing is sent before that, and you can revoke this in Settings.',
};
const AGREE = {label: 'Agree', value: 'agree', kind: 'primary'};
const ON_DEVICE = {label: 'Use on-device only', value: 'device', kind: 'soft'};
const DECLINE = {label: 'Decline', kind: 'plain'};

/** The one way to the cloud assistant: consent, then a connection, then allowance. */
export default store('Gate')
  .views(self => ({
    get is_set_up() {
      return Boolean(self.env.ai);
    },
    /** The first thing that would stop a cloud call now, if any. */
    get obstacle() {
      const {aiRequests, allowance, network, settings} = self.root;
      if (!self.is_set_up) {
        return 'not_set_up';
      }
      if (!settings.aiConsent) {
        return 'consent';
      }
      if (!network.is_online) {
        return 'offline';
      }
      // A running request holds its share, so that two cannot both spend the last.
      if (allowance.remaining <= aiRequests.in_cloud.length) {
        return allowance.remaining > 0 ? 'held' : 'used_up';
      }
      return null;
    },
  }))
  .actions(self => ({
    /** Asks, if consent is what is missing. Resolves to false if the user declines. */
    askConsent: flow(function* ({offersOnDevice} = {}) {
      const {dialogs, settings} = self.root;
      if (self.obstacle !== 'consent') {
        return true;
      }
      const choice = yield dialogs.ask({
        ...CONSENT,
        choices: [AGREE, ...(offersOnDevice ? [ON_DEVICE] : []), DECLINE],
      });
      if (choice === AGREE.value) {
        settings.update({aiConsent: true, consentAt: new Date()});
      } else if (choice === ON_DEVICE.value) {
        settings.update({onDeviceOnly: true});
      }
      return Boolean(choice);
    }),

    revokeConsent() {
      self.root.settings.update({aiConsent: false, consentAt: null});
      self.root.aiRequests.in_cloud.forEach(request => request.cancel());
    },

    /**
     * Begins `work(ai, options)`, and resolves to its pending AiRequest,
     * or to null if there is an obstacle. Nothing else is handed the AiClient.
     */
    send: flow(function* (fields, work) {
      yield self.askConsent();
      self.root.allowance.refresh();
      if (self.obstacle) {
        return null;
      }
      const request = AiRequest.create({...fields, usedCloud: true});
      self.root.aiRequests.run(request, options => work(self.env.ai, options));
      return request;
    }),
  }));
