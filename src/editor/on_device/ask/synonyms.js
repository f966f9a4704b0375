import {termsIn} from '../text/terms';

// Words that letters and contracts use for one another, and forms that a stemmer cannot join.
const GROUPS = [
  'pay pays paid payment payable owe due',
  'cost price fee charge',
  'salary wage remuneration compensation ctc earn',
  'start begin began commence effective',
  'end expire expiry terminate cancel',
  'buy bought purchase',
  'sell sold sale',
  'send sent',
  'meet met',
  'sign signature signatory',
  'write wrote written author',
  'deliver delivery',
  'born birth',
  'study education graduate university college degree',
  'phone telephone mobile tel',
  'landlord lessor owner',
  'tenant lessee',
  'supplier vendor',
  'agreement contract',
];

const MEANINGS = new Map(
  GROUPS.flatMap(group => termsIn(group).map(term => [term, group])),
);

/** One key for all the terms that mean the same. */
export const meaningOf = term => MEANINGS.get(term) ?? term;
