import throttle from 'lodash-es/throttle';
import {Plugin} from 'prosemirror-state';
import {positionAtTop} from '../view/reveal';

const REPORT_MS = 150;

/** Tells the app how far the user has read, so that the document can reopen there. */
export const readingPlace = session =>
  new Plugin({
    view(view) {
      const report = throttle(
        () =>
          window.innerHeight > 0 && session.emit('place', positionAtTop(view)),
        REPORT_MS,
        {leading: false},
      );
      window.addEventListener('scroll', report);
      return {
        destroy() {
          report.cancel();
          window.removeEventListener('scroll', report);
          // The next document does not begin where this one was left.
          window.scrollTo(0, 0);
        },
      };
    },
  });
