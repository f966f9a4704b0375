import {ANSWER_SHAPES, responseFormat} from './answer_shapes';
import {failureOf} from './failures';
import {http} from './http';
import {PROMPTS, TONES} from './prompts';
import {readCompletion} from './read_completion';

const earlierTurn = ({question, answer}) =>
  `Asked earlier: ${question}\nYou answered: ${answer}`;

/**
 * The cloud assistant, at any endpoint that speaks chat completions.
 * `text` is a paragraph to a line, as `[id] text`. Every call takes `{requestId, signal}` last,
 * and resolves to its shape in answer_shapes.js or rejects with a message for the user.
 */
export default class AiClient {
  constructor({url, model, timeout}) {
    this.model = model;
    this.config = {baseURL: url, timeout};
  }

  brief(text, options) {
    return this.complete('brief', [text], options);
  }

  /** `history` is the conversation so far, as `{question, answer}`. */
  ask(text, question, {history = [], ...options} = {}) {
    const parts = [text, ...history.map(earlierTurn), `Question: ${question}`];
    return this.complete('ask', parts, options);
  }

  rewrite(text, tone, options) {
    const parts = [text, `Tone: ${tone} (${TONES[tone]})`];
    return this.complete('rewrite', parts, options);
  }

  fix(text, options) {
    return this.complete('fix', [text], options);
  }

  describe(sentence, options) {
    return this.complete('describe', [sentence], options);
  }

  async complete(name, parts, {requestId, signal} = {}) {
    const content = parts.join('\n\n');
    const body = {
      model: this.model,
      messages: [
        {role: 'system', content: PROMPTS[name]},
        {role: 'user', content},
      ],
      stream: false,
      response_format: responseFormat(name),
    };
    const headers = {'X-Request-Id': requestId};
    const {data} = await http
      .post('chat/completions', body, {...this.config, headers, signal})
      .catch(error => Promise.reject(failureOf(error)));
    return readCompletion(data, ANSWER_SHAPES[name], content);
  }
}
