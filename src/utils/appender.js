import throttle from 'lodash-es/throttle';
import {createQueue} from './queue';

const PAUSE_MS = 250;

/** Gathers text for `append`, a few times a second. What fails to be written is tried again. */
export function createAppender(append, onFailure) {
  const inTurn = createQueue();
  let waiting = '';
  let isFailing = false;

  const flush = () =>
    inTurn(async () => {
      const text = waiting;
      if (text) {
        await append(text);
        waiting = waiting.slice(text.length);
        isFailing = false;
      }
    });

  function reportOnce() {
    if (!isFailing) {
      isFailing = true;
      onFailure();
    }
  }

  const flushSoon = throttle(() => flush().catch(reportOnce), PAUSE_MS);

  return {
    add(text) {
      waiting += text;
      flushSoon();
    },

    /** Writes what it can now, and resolves to the text that it could not. */
    flush: () =>
      flush()
        .catch(reportOnce)
        .then(() => waiting),

    drop: () =>
      inTurn(() => {
        waiting = '';
      }),
  };
}
