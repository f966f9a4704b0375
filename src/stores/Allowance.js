import {lightFormat} from 'date-fns/lightFormat';
import {flow, types} from 'mobx-state-tree';
import {persist} from './persist';
import {store} from './store';

export const DAILY_BASE = 10;
export const AD_BONUS = 5;
export const ADS_A_DAY = 3;

const dayOf = moment => lightFormat(moment, 'yyyy-MM-dd');
const today = () => dayOf(Date.now());

/** How many cloud requests are left for the local day. */
export default store('Allowance', {
  date: types.optional(types.string, today),
  used: types.optional(types.integer, 0),
  bonus: types.optional(types.integer, 0),
})
  .volatile(() => ({is_showing_ad: false}))
  .views(self => ({
    get total() {
      return DAILY_BASE + self.bonus;
    },
    get remaining() {
      return Math.max(0, self.total - self.used);
    },
    get has_ads() {
      return Boolean(self.env.ads);
    },
    get can_watch_ad() {
      return self.has_ads && self.bonus < ADS_A_DAY * AD_BONUS;
    },
  }))
  .actions(self => ({
    load: () => persist(self, 'Allowance'),

    start: () => self.refresh(),

    /** Begins a new day, if midnight has passed. */
    refresh() {
      if (self.date !== today()) {
        Object.assign(self, {date: today(), used: 0, bonus: 0});
      }
    },

    /** A request counts against the day on which it began. */
    charge(beganAt) {
      self.refresh();
      if (dayOf(beganAt) === self.date) {
        self.used++;
      }
    },

    watchAd: flow(function* () {
      if (self.is_showing_ad || !self.can_watch_ad) {
        return;
      }
      self.is_showing_ad = true;
      try {
        if ((yield self.env.ads.showRewarded()) === 'earned') {
          self.refresh();
          self.bonus += AD_BONUS;
        }
      } catch {
        self.env.device.toast('No ad is available. Try again later.');
      }
      self.is_showing_ad = false;
    }),
  }));
