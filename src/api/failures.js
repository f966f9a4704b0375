import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';

const MESSAGES = {
  timeout: 'The AI service took too long to answer.',
  unreachable: 'The AI service couldn’t be reached. Check your connection.',
  busy: 'The AI service is busy.',
  denied: 'The AI service turned this app away.',
  'too-long': 'This text is too long for the AI service to read whole.',
  'cut-off': 'The answer was cut off before its end.',
  refused: 'The AI service declined to answer.',
  unreadable: 'The AI service gave an answer that couldn’t be read.',
  failed: 'The AI service had a problem.',
};

const CODES = {
  401: 'denied',
  403: 'denied',
  408: 'timeout',
  413: 'too-long',
  429: 'busy',
  502: 'unreachable',
  503: 'busy',
  504: 'timeout',
};

const SAYS_TOO_LONG = /context|too (long|large|many tokens)/i;

/** An error whose message is for the user. */
export const failure = (code, ...advice) =>
  Object.assign(new Error([MESSAGES[code], ...advice].join(' ')), {code});

/** Retry-After is either seconds or a date. */
function whenToRetry(retryAfter) {
  const wait = retryAfter * 1000 || Date.parse(retryAfter) - Date.now();
  return `Try again in ${wait > 0 ? formatDistanceStrict(wait, 0) : 'a moment'}.`;
}

/** The failure that an axios error stands for. */
export function failureOf({code, request, response}) {
  if (!response) {
    // React Native on Android reports a timeout as a network error, with OkHttp's message.
    const isLate = code === 'ETIMEDOUT' || request?.responseText === 'timeout';
    return failure(isLate ? 'timeout' : 'unreachable');
  }
  const {status, headers, data} = response;
  if (status === 400 && SAYS_TOO_LONG.test(JSON.stringify(data))) {
    return failure('too-long');
  }
  return CODES[status] === 'busy'
    ? failure('busy', whenToRetry(headers['retry-after']))
    : failure(CODES[status] ?? 'failed');
}
