import {createBirpc} from 'birpc';

const LONG_STRING = 10000;

function withErrors(_, value) {
  if (!(value instanceof Error)) {
    return value;
  }
  const {name, message, code, title} = value;
  return {name, message, code, title};
}

/*
 * A call's last argument, or an answer, that is a long string follows the JSON after a line break.
 * Escaping a file's chunks and parsing them again would take as long as sending them.
 */
function serialize(message) {
  const {a: args, r: answer} = message;
  const last = args ? args[args.length - 1] : answer;
  if (typeof last !== 'string' || last.length < LONG_STRING) {
    return JSON.stringify(message, message.e && withErrors);
  }
  return `${JSON.stringify({...message, a: args?.slice(0, -1), r: null})}\n${last}`;
}

function deserialize(text) {
  const lineEnd = text.indexOf('\n');
  if (lineEnd < 0) {
    return JSON.parse(text);
  }
  const message = JSON.parse(text.slice(0, lineEnd));
  const last = text.slice(lineEnd + 1);
  return {...message, ...(message.a ? {a: [...message.a, last]} : {r: last})};
}

/** One end of the bridge between the app and the editor page, over a channel of strings. */
export const createRpc = (calls, channel) =>
  createBirpc(calls, {
    ...channel,
    serialize,
    deserialize,
    proxify: false,
    // A large file may take any time on a slow phone; a dead page closes the bridge instead.
    timeout: -1,
  });
