import {createBirpc} from 'birpc';

const withErrors = (_, value) =>
  value instanceof Error
    ? {name: value.name, message: value.message, code: value.code}
    : value;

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
