import {placeNewAnchors} from './anchors';
import {setNewTabs} from './tabs';

/** Does for a container's new content what CSS cannot: places what floats, and sets its tabs. */
export function arrange(container, setup) {
  placeNewAnchors(container, setup);
  setNewTabs(container, setup);
}
