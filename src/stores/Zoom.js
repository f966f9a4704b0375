import clamp from 'lodash-es/clamp';
import {autorun} from 'mobx';
import {store} from './store';

export const LEAST_ZOOM = 50;
export const MOST_ZOOM = 300;

/** The size of the document's text, in percent. */
export default store('Zoom')
  .volatile(() => ({percent: 100, pinched_from: null}))
  .actions(self => ({
    load() {
      autorun(() => {
        const {page} = self.root;
        return page.is_ready && page.tell('setZoom', self.percent / 100);
      });
    },

    set(percent) {
      self.percent = clamp(Math.round(percent), LEAST_ZOOM, MOST_ZOOM);
    },

    beginPinch(x, y) {
      self.pinched_from = self.percent;
      self.root.page.tell('holdAt', {x, y});
    },

    pinch(scale) {
      if (self.pinched_from) {
        self.set(self.pinched_from * scale);
      }
    },

    endPinch() {
      self.pinched_from = null;
      self.root.page.tell('holdAt', null);
    },
  }));
