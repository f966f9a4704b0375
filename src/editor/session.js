import {journal} from './plugins/journal';
import {spotlight} from './plugins/spotlight';
import {statusReporter} from './plugins/status';
import {replay} from './replay';
import {createState} from './state';
import {Transfers} from './transfers';
import {createView, viewPlugins} from './view/create_view';
import {reveal} from './view/reveal';

/** The file that the page has open, its view, and the way to tell the app of events. */
export class Session {
  transfers = new Transfers();
  /** The app's name for this edit of the file. */
  id = null;
  file = null;
  view = null;

  constructor(emit, display = {createView, viewPlugins, reveal}) {
    this.emit = emit;
    this.display = display;
  }

  /** Shows a file, after the edits in `steps`. If it can't, what was showing stays. */
  show(file, {id, steps = '', savedEdits = 0} = {}) {
    const {state, count} = replay(file, steps, savedEdits);
    const before = {id: this.id, file: this.file};
    const stateBefore = this.view?.state;
    try {
      Object.assign(this, {id, file});
      const {plugins} = createState(file, [
        ...this.display.viewPlugins(this),
        spotlight(),
        journal(count, edits => this.emit('edits', {id, ...edits})),
        statusReporter(this),
      ]);
      this.draw(state.reconfigure({plugins}));
    } catch (error) {
      Object.assign(this, before);
      this.draw(stateBefore);
      throw error;
    }
    if (count > 0) {
      this.display.reveal(this.view, state.selection.head);
    }
  }

  draw(state) {
    this.view?.destroy();
    this.view = state && this.display.createView(this, state);
  }
}
