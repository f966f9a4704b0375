import {anchorAt, applyZoom} from '../view/zoom';

const NEAR_THE_TOP = {x: 24, y: 24};

export function appearanceCalls(session) {
  let pinched = null;
  return {
    setTheme({dark, colors}) {
      const root = document.documentElement;
      root.classList.toggle('dark', dark);
      for (const [name, color] of Object.entries(colors)) {
        root.style.setProperty(`--${name}`, color);
      }
    },

    /** Holds the text at a point in place through zooms, or lets go of it. */
    holdAt(point) {
      pinched = point && session.view && anchorAt(session.view, point);
    },

    setZoom(zoom) {
      const {view} = session;
      applyZoom(
        view,
        zoom,
        pinched ?? (view && window.scrollY > 0 && anchorAt(view, NEAR_THE_TOP)),
      );
    },
  };
}
