import {failure} from '../src/api/failures';
import {CANNED, paragraphsOf} from './support/ai_answers';

/** An AiClient that gives canned answers. It can also be set to delay, fail or refuse. */
export default class FakeAiClient {
  calls = [];
  answers = {...CANNED};

  /** Holds every answer back until the function that this gives is called. */
  delay() {
    let release;
    this.delayed = new Promise(resolve => (release = resolve));
    return release;
  }

  fail(code = 'failed') {
    this.error = failure(code);
  }

  refuse = () => this.fail('refused');

  recover() {
    this.error = null;
  }

  brief = (text, options) => this.reply('brief', {text, ...options});
  ask = (text, question, options) =>
    this.reply('ask', {text, question, ...options});
  rewrite = (text, tone, options) =>
    this.reply('rewrite', {text, tone, ...options});
  fix = (text, options) => this.reply('fix', {text, ...options});
  describe = (text, options) => this.reply('describe', {text, ...options});

  async reply(name, call) {
    this.calls.push({name, ...call});
    await this.delayed;
    if (this.error) {
      throw this.error;
    }
    return this.answers[name](paragraphsOf(call.text));
  }
}
