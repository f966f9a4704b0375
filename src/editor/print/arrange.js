import {placeNewAnchors} from './anchors';
import {fitNewTables} from './autofit';
import {setNewTabs} from './tabs';

/** Does for a container's new content what CSS cannot: fits tables, places what floats, sets tabs. */
export function arrange(container, setup) {
  fitNewTables(container);
  placeNewAnchors(container, setup);
  setNewTabs(container, setup);
}
