import {flow, types} from 'mobx-state-tree';
import {newId} from '../../utils/ids';
import {AI_ACTIONS} from '../enums/ai_actions';

export default types
  .model('AiRequest', {
    id: types.optional(types.identifier, () => newId()),
    // Empty for Describe, which comes before its document.
    documentId: '',
    action: types.enumeration(Object.keys(AI_ACTIONS)),
    createdAt: types.optional(types.Date, () => Date.now()),
    usedCloud: types.boolean,
    status: types.optional(
      types.enumeration(['pending', 'done', 'failed', 'cancelled']),
      'pending',
    ),
    responseJson: types.frozen(null),
  })
  .volatile(() => ({controller: null, progress: null, error: null}))
  .views(self => ({
    get is_pending() {
      return self.status === 'pending';
    },
  }))
  .actions(self => ({
    /** Awaits `work({requestId, signal, onProgress})`, which gives the answer. */
    run: flow(function* (work) {
      self.controller = new AbortController();
      try {
        const responseJson = yield work({
          requestId: self.id,
          signal: self.controller.signal,
          onProgress: self.setProgress,
        });
        self.end({status: 'done', responseJson});
      } catch ({message}) {
        self.end({status: 'failed', error: message});
      }
    }),

    setProgress(progress) {
      self.progress = progress;
    },

    /** Only the first outcome counts, so an answer that comes after a cancel is void. */
    end(outcome) {
      if (self.is_pending) {
        Object.assign(self, outcome);
      }
    },

    cancel() {
      self.end({status: 'cancelled'});
      self.controller?.abort();
    },
  }));
