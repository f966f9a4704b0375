import {anchorAt, applyZoom, previewZoom} from '../view/zoom';

const NEAR_THE_TOP = {x: 24, y: 24};

export function appearanceCalls(session) {
  let pinched = null;
  let wanted = 1;
  return {
    setTheme({dark, colors}) {
      const root = document.documentElement;
      root.classList.toggle('dark', dark);
      for (const [name, color] of Object.entries(colors)) {
        root.style.setProperty(`--${name}`, color);
      }
    },

    /** Holds the text at a point in place through a pinch, or lets go of it. */
    holdAt(point) {
      const {view} = session;
      if (pinched) {
        applyZoom(view, wanted, pinched);
      }
      pinched = point && view && anchorAt(view, point);
    },

    setZoom(zoom) {
      const {view} = session;
      wanted = zoom;
      if (pinched) {
        previewZoom(view, zoom, pinched);
      } else {
        applyZoom(
          view,
          zoom,
          view && window.scrollY > 0 && anchorAt(view, NEAR_THE_TOP),
        );
      }
    },
  };
}
