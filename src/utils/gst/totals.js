import groupBy from 'lodash-es/groupBy';
import {roundToPaise, sumOf} from '../rupees';
import {stateOfGstin} from './gstin';

export const lineTotal = ({quantity, rate}) =>
  quantity && rate && roundToPaise(quantity.times(rate));

/** The states that a sale is from and to. With no sign of another state, it is local. */
export function statesOf({
  sellerGstin,
  sellerState,
  buyerGstin,
  placeOfSupply,
}) {
  const from = sellerGstin ? stateOfGstin(sellerGstin) : sellerState;
  const to = placeOfSupply ?? (buyerGstin ? stateOfGstin(buyerGstin) : from);
  return {from, to};
}

const taxNamesFor = ({from, to}) =>
  from && from !== to ? ['IGST'] : ['CGST', from?.localTax ?? 'SGST'];

function taxesOn(lines, names) {
  const base = sumOf(lines.map(lineTotal));
  const percent = lines[0].percent.div(names.length);
  const amount = roundToPaise(base.times(percent).div(100));
  return names.map(name => ({name, percent, base, amount}));
}

/**
 * Totals `{quantity, rate, percent}` lines, passing over what is not yet typed.
 * Each tax is rounded once, on the sum of the lines that share its percentage.
 */
export function totalsOf(lines, states) {
  const priced = lines.filter(lineTotal);
  const taxed = priced.filter(line => line.percent);
  const taxes = Object.values(groupBy(taxed, 'percent'))
    .sort(([a], [b]) => a.percent.cmp(b.percent))
    .flatMap(alike => taxesOn(alike, taxNamesFor(states)));
  const subtotal = sumOf(priced.map(lineTotal));
  const tax = sumOf(taxes.map(({amount}) => amount));
  return {subtotal, taxes, tax, total: subtotal.plus(tax)};
}
