import {spotlight} from './plugins/spotlight';
import {statusReporter} from './plugins/status';
import {createState} from './state';
import {Transfers} from './transfers';
import {createView, viewPlugins} from './view/create_view';

/** The file that the page has open, its view, and the way to tell the app of events. */
export class Session {
  transfers = new Transfers();
  file = null;
  view = null;

  constructor(emit) {
    this.emit = emit;
  }

  show(file) {
    this.view?.destroy();
    this.file = file;
    const plugins = [...viewPlugins(this), spotlight(), statusReporter(this)];
    this.view = createView(this, createState(file, plugins));
  }
}
