import {reaction} from 'mobx';
import {types} from 'mobx-state-tree';
import {createQueue} from '../utils/queue';
import Report from './models/Report';
import {persist} from './persist';
import {store} from './store';

const MOST_IN_HISTORY = 100;

/** Reports of AI answers, newest first. Each waits here until it has been sent, once. */
export default store('Reports', {records: types.array(Report)})
  .volatile(() => ({inTurn: createQueue()}))
  .views(self => ({
    about: request =>
      self.records.find(report => report.aiRequestId === request.id),
  }))
  .actions(self => {
    const withId = id => self.records.find(report => report.id === id);

    async function sendWaiting() {
      const waiting = self.records.filter(({sent}) => !sent).map(({id}) => id);
      for (const id of waiting.reverse()) {
        if (self.env.reporter && self.root.network.is_online && withId(id)) {
          await self.env.reporter.send(withId(id)).then(
            () => self.markSent(id),
            // It waits for the next launch, connection or report.
            () => {},
          );
        }
      }
    }

    return {
      load: () => persist(self, 'Report'),

      start() {
        reaction(
          () => self.root.network.is_online,
          () => self.inTurn(sendWaiting),
          {fireImmediately: true},
        );
      },

      /** A report with a reason or note takes the place of the one that it follows. */
      file(request, {reason, note} = {}) {
        self.records.remove(self.about(request));
        self.records = [
          {aiRequestId: request.id, reason, note: note?.trim() || undefined},
          ...self.records.filter(
            ({sent}, index) => !sent || index < MOST_IN_HISTORY,
          ),
        ];
        self.inTurn(sendWaiting);
      },

      markSent(id) {
        if (withId(id)) {
          withId(id).sent = true;
        }
      },
    };
  });
