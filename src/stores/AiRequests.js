import {when} from 'mobx';
import {flow, getSnapshot, types} from 'mobx-state-tree';
import AiRequest from './models/AiRequest';
import {persist} from './persist';
import {store} from './store';

const MOST_RECORDS = 50;
// Android cannot read a stored value back once it passes about 2 MB.
const MOST_CHARACTERS = 200000;

/** The newest records, with as many of their answers as there is room for. */
function trimmed(records) {
  let room = MOST_CHARACTERS;
  return records.slice(0, MOST_RECORDS).map(record => {
    room -= JSON.stringify(record).length;
    return room < 0 ? {...record, responseJson: null} : record;
  });
}

/** The requests that are running, and a record of the latest. */
export default store('AiRequests', {records: types.array(AiRequest)})
  .volatile(() => ({running: []}))
  .views(self => ({
    get in_cloud() {
      return self.running.filter(request => request.usedCloud);
    },
  }))
  .actions(self => {
    function record(request) {
      const others = getSnapshot(self.records).filter(
        ({id}) => id !== request.id,
      );
      self.records = trimmed([getSnapshot(request), ...others]);
    }

    return {
      load: () => persist(self, 'AiRequest'),

      /** What was pending when the app last stopped will never be answered. */
      start: () => self.records.forEach(request => request.cancel()),

      /** Resolves when the request is done, has failed or is cancelled. */
      run: flow(function* (request, work) {
        self.running = [...self.running, request];
        record(request);
        request.run(work);
        yield when(() => !request.is_pending);
        if (request.usedCloud && request.status === 'done') {
          self.root.allowance.charge(request.createdAt);
        }
        self.running = self.running.filter(other => other !== request);
        record(request);
      }),

      clear() {
        self.records.clear();
      },
    };
  });
