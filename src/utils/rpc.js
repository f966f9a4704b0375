import {createBirpc} from 'birpc';

function withErrors(_, value) {
  if (!(value instanceof Error)) {
    return value;
  }
  const {name, message, code, title} = value;
  return {name, message, code, title};
}

/** One end of the bridge between the app and the editor page, over a channel of strings. */
export const createRpc = (calls, channel) =>
  createBirpc(calls, {
    ...channel,
    serialize: message => JSON.stringify(message, message.e && withErrors),
    deserialize: JSON.parse,
    proxify: false,
    // A large file may take any time on a slow phone; a dead page closes the bridge instead.
    timeout: -1,
  });
