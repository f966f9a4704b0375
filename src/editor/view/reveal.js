import {draw, drawNearScreen} from '../plugins/near_screen';

/** Scrolls a position to a quarter of the way down the screen, however far away it is. */
export function reveal(view, pos) {
  draw(view, pos);
  window.scrollBy(0, view.coordsAtPos(pos).top - window.innerHeight / 4);
  drawNearScreen(view);
}
