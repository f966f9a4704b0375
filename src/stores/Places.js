import {reaction} from 'mobx';
import {types} from 'mobx-state-tree';
import {persist} from './persist';
import {store} from './store';

const Place = types.model('Place', {
  documentId: types.string,
  position: 0,
  zoom: 100,
});

const MOST_REMEMBERED = 100;

/** Where each document was left, and at what zoom. */
export default store('Places', {places: types.array(Place)})
  .views(self => ({
    placeIn: ({id: documentId}) =>
      self.places.find(place => place.documentId === documentId) ??
      Place.create({documentId}),
  }))
  .actions(self => ({
    async load() {
      const {editor, page, zoom} = self.root;
      await persist(self, 'Place');
      page.on('place', position => self.remember({position}));
      reaction(
        () => !editor.is_reloading && editor.current,
        document => document && self.returnTo(self.placeIn(document)),
      );
      reaction(
        () => zoom.pinched_from ?? zoom.percent,
        percent => self.remember({zoom: percent}),
      );
    },

    returnTo({position, zoom}) {
      self.root.zoom.set(zoom);
      if (position > 0) {
        self.root.page.tell('showPlace', {position, zoom: zoom / 100});
      }
    },

    remember(changes) {
      const {current, is_loading} = self.root.editor;
      // While one loads, the page may be speaking of either document.
      if (!is_loading) {
        const place = {...self.placeIn(current), ...changes};
        const others = self.places.filter(
          ({documentId}) => documentId !== current.id,
        );
        self.places.replace([place, ...others].slice(0, MOST_REMEMBERED));
      }
    },

    clear() {
      self.places.clear();
    },
  }));
