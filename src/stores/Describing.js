import {when} from 'mobx';
import {flow} from 'mobx-state-tree';
import {safeFileName} from '../utils/file_names';
import {store} from './store';

/** Describe: from one sentence to a draft in the Editor. */
export default store('Describing')
  .volatile(() => ({sentence: '', request: null, was_stopped: false}))
  .views(self => ({
    get can_generate() {
      return self.sentence.trim() !== '' && !self.request?.is_pending;
    },
    get obstacle() {
      const {gate} = self.root;
      return self.was_stopped || !gate.is_set_up ? gate.obstacle : null;
    },
  }))
  .actions(self => {
    /** A draft's badge and flag. */
    function showSource(request) {
      const {banner, reports} = self.root;
      function report() {
        reports.file(request);
        banner.dismiss();
        self.env.device.toast('Reported. Thank you.');
      }
      banner.show({
        title: 'Cloud used',
        message: 'AI wrote this draft, so check it.',
        actions: [{label: 'Report', icon: 'flag', onPress: report}],
      });
    }

    async function openDraft(request) {
      const {opening, page} = self.root;
      const {title, markdown} = request.responseJson;
      const isOpen = await opening.openNew({
        name: safeFileName(`${title}.docx`),
        fill: transfer => page.call('fillWithMarkdown', transfer, markdown),
      });
      if (isOpen) {
        showSource(request);
      }
    }

    return {
      setSentence(sentence) {
        self.sentence = sentence;
      },

      generate: flow(function* () {
        if (!self.can_generate) {
          return;
        }
        const request = yield self.root.gate.send(
          {action: 'describe'},
          (ai, options) => ai.describe(self.sentence.trim(), options),
        );
        self.request = request;
        self.was_stopped = !request;
        yield when(() => !request?.is_pending);
        if (request?.status === 'done') {
          yield openDraft(request);
        }
      }),

      /** What was typed stays for next time. */
      leave() {
        self.request?.cancel();
        self.request = null;
        self.was_stopped = false;
      },
    };
  });
