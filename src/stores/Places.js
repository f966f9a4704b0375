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
  .volatile(() => ({position: 0}))
  .actions(self => ({
    async load() {
      const {editor, page, zoom} = self.root;
      await persist(self, 'Place');
      page.on('place', position => self.update({position}));
      reaction(
        () => !editor.is_reloading && editor.current,
        document => document && self.returnTo(document.id),
      );
      reaction(
        () =>
          editor.is_open && {
            documentId: editor.document.id,
            position: self.position,
            zoom: zoom.pinched_from ?? zoom.percent,
          },
        place => place && self.remember(place),
      );
    },

    returnTo(documentId) {
      const {position, zoom} =
        self.places.find(place => place.documentId === documentId) ??
        Place.create({documentId});
      self.position = position;
      self.root.zoom.set(zoom);
      if (position > 0) {
        self.root.page.tell('showPlace', {position, zoom: zoom / 100});
      }
    },

    clear() {
      self.places.clear();
    },

    remember(place) {
      const others = self.places.filter(
        ({documentId}) => documentId !== place.documentId,
      );
      self.places.replace([place, ...others].slice(0, MOST_REMEMBERED));
    },
  }));
