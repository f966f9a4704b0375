import {Plugin} from 'prosemirror-state';
import {keepCaretInView} from '../view/reveal';

/** Keeps the caret in view through edits, and when the keyboard comes up under it. */
export const caretInView = () =>
  new Plugin({
    props: {handleScrollToSelection: keepCaretInView},
    view(view) {
      let height = window.innerHeight;
      const onResize = () => {
        if (window.innerHeight < height && view.hasFocus()) {
          keepCaretInView(view);
        }
        height = window.innerHeight;
      };
      window.addEventListener('resize', onResize);
      return {destroy: () => window.removeEventListener('resize', onResize)};
    },
  });
