import {createCalls} from '../../src/editor/calls';
import {Session} from '../../src/editor/session';
import {guard} from '../../src/editor/transforms/guard';
import {createRpc} from '../../src/utils/rpc';

/** What calls and plugins use of an EditorView, with no DOM. */
class HeadlessView {
  dom = Object.assign(new EventTarget(), {blur() {}});

  constructor(state) {
    this.state = state;
    this.pluginViews = state.plugins.map(({spec}) => spec.view?.(this));
  }

  dispatch = tr => {
    const before = this.state;
    this.state = before.apply(guard(before, tr));
    this.pluginViews.forEach(view => view?.update?.(this, before));
  };

  focus() {}

  hasFocus = () => false;

  destroy() {
    this.pluginViews.forEach(view => view?.destroy?.());
  }
}

export const HEADLESS = {
  createView: (_, state) => new HeadlessView(state),
  viewPlugins: () => [],
  reveal() {},
};

/**
 * Connects the Page store to the page's real calls, over the real bridge, with nothing drawn.
 * `calls` replaces those that need a DOM. Gives the page's session.
 */
export function connectPage(page, calls) {
  const session = new Session(
    (event, payload) => app.$callEvent('emit', event, payload),
    HEADLESS,
  );
  const app = createRpc(
    {...createCalls(session), ...calls},
    {post: page.receive, on: page.connect},
  );
  session.emit('ready');
  return session;
}
