// Metro inlines requires, so a phone reads this only when an answer is first asked for.
import {script} from '../../generated/assistant_worker.json';
import {store} from './store';

/** Brief, Ask and Fix with no network. The answers have the shapes of the AI service's. */
export default store('OnDevice').actions(self => {
  async function answer(action, ...args) {
    const {page} = self.root;
    if (!(await page.call('hasAssistant'))) {
      await page.call('startAssistant', script);
    }
    return page.call('askAssistant', action, ...args);
  }

  return {
    brief: () => answer('brief'),
    ask: question => answer('ask', question),
    fix: () => answer('fix'),
  };
});
