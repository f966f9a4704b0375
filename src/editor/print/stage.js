import drawings from './css/drawings.css' with {type: 'text'};
import markdown from './css/markdown.css' with {type: 'text'};
import page from './css/page.css' with {type: 'text'};
import word from './css/word.css' with {type: 'text'};

export const STYLE_SHEET = [page, word, drawings, markdown].join('');

const OUT_OF_SIGHT =
  'all:initial;position:fixed;top:0;left:0;contain:strict;visibility:hidden';

/** Where one page at a time is laid out: unseen, and out of reach of the editor's styles. */
export class Stage {
  host = document.createElement('div');
  holder = document.createElement('div');

  constructor() {
    const style = Object.assign(document.createElement('style'), {
      textContent: STYLE_SHEET,
    });
    this.host.style.cssText = OUT_OF_SIGHT;
    this.host.attachShadow({mode: 'closed'}).append(style, this.holder);
    document.body.append(this.host);
  }

  show(element) {
    this.holder.replaceChildren(element);
  }

  remove() {
    this.host.remove();
  }
}
