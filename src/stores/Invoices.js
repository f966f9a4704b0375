import isEqual from 'lodash-es/isEqual';
import {types} from 'mobx-state-tree';
import {nextInvoiceNumber} from '../utils/gst/invoice_numbers';
import {persist} from './persist';
import {store} from './store';

const nameOf = texts => texts.buyer.toLowerCase();

const textsOf = (party, draft) =>
  Object.fromEntries(
    draft.fields
      .filter(field => field.party === party)
      .map(field => [field.key, draft.textOf(field).trim()]),
  );

/** What one invoice leaves for the next. A party is the texts of its fields, by key. */
export default store('Invoices', {
  seller: types.frozen({}),
  buyers: types.array(types.frozen()),
  numbers: types.array(types.string),
})
  .views(self => ({
    get offers() {
      return {...self.seller, number: nextInvoiceNumber([...self.numbers])};
    },

    /** Earlier buyers whose name holds the one that is typed, latest first. */
    buyersLike: typed =>
      self.buyers
        .filter(each => nameOf(each).includes(nameOf(typed)))
        .filter(each => !isEqual(each, typed))
        .map(texts => ({label: texts.buyer, texts})),

    /** What earlier invoices add to the input of a field. */
    adviceOn({key}, draft) {
      if (key === 'buyer') {
        return {suggestions: self.buyersLike(textsOf('buyer', draft))};
      }
      if (
        key === 'number' &&
        self.numbers.includes(draft.reading.values.number)
      ) {
        return {
          hint: 'You have used this number. Keep it only to correct that invoice.',
        };
      }
      return {};
    },
  }))
  .actions(self => ({
    load: () => persist(self, 'Invoices'),

    remember(draft) {
      const buyer = textsOf('buyer', draft);
      const others = self.buyers.filter(each => nameOf(each) !== nameOf(buyer));
      self.seller = textsOf('seller', draft);
      self.buyers.replace([buyer, ...others]);
      self.numbers.push(draft.values.number);
      draft.forget('number');
    },

    forgetParties() {
      self.seller = {};
      self.buyers.clear();
    },
  }));
