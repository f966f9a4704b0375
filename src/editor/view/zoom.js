import {currentZoom, drawNearScreen, fitToScreen} from '../plugins/near_screen';
import {rectAt} from './reveal';

/** Notes which text is at a point on the screen, and how far down its line the point is. */
export function anchorAt(view, {x, y}) {
  const pos = view.posAtCoords({left: x, top: y})?.pos ?? 0;
  const {top, bottom} = rectAt(view, pos);
  const share = Math.min(Math.max((y - top) / (bottom - top), 0), 1) || 0;
  return {pos, share, y: top + share * (bottom - top)};
}

function keepInPlace(view, anchor) {
  const {top, bottom} = rectAt(view, anchor.pos);
  window.scrollBy(0, top + anchor.share * (bottom - top) - anchor.y);
  drawNearScreen(view);
}

/** Sets the size of all text, and scrolls so that the anchor's text stays where it was. */
export function applyZoom(view, zoom, anchor) {
  Object.assign(view?.dom.style ?? {}, {width: '', transform: ''});
  fitToScreen(view, zoom);
  if (anchor) {
    keepInPlace(view, anchor);
  }
}

/**
 * Shows a zoom while a pinch lasts, as a narrower page scaled up. Lines break much as they
 * will, but the browser need not style and shape the text again at every step.
 */
export function previewZoom(view, zoom, anchor) {
  const scale = zoom / currentZoom();
  Object.assign(view.dom.style, {
    width: `${100 / scale}%`,
    transform: `scale(${scale})`,
  });
  keepInPlace(view, anchor);
}
