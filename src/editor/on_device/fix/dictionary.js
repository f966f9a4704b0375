import memoize from 'lodash-es/memoize';
import once from 'lodash-es/once';
import nspell from 'nspell';
import spelling from '../../../../generated/spelling.json';
import {MONTHS, WEEKDAYS} from '../text/dates';
import {wordsOf} from '../text/patterns';

// Indian English, Latin tags and office words that the dictionaries lack.
const MORE_WORDS = wordsOf(`
  aadhaar bandh basti batchmate benami bhavan bigha biodata cess chai challan challans chawl
  chowk crore crores dal desi dhaba gali gotra goonda haldi hartal kirana kundli
  lac lacs lakh lakhs mandal mandi mandir manglik marg masala mela mohalla nagar nakshatra paisa
  paise panchayat paneer pooja prepone preponed puja pucca rashi roti sabha sadar samiti saree
  sarees seva shri taluk taluka tatkal tehsil thali thana tiffin timepass updation upgradation
  vihar wala wallah yatra yojana zila zilla
  alia annum ante bona facie facto fide fides hoc inter jure majeure mutandis mutatis passu
  prima priori rata situ vires vitae vitro vivo
  auth benefitted benefitting codec config counterparty focussed focussing moveable param pre repo skillset
`);

export const CALENDAR_WORDS = wordsOf(`${MONTHS} ${WEEKDAYS}`.toLowerCase());

const hunspell = once(() => nspell(spelling).personal(MORE_WORDS.join('\n')));

const rarities = once(
  () =>
    new Map(
      [CALENDAR_WORDS, ...spelling.commonWords.map(wordsOf)].flatMap(
        (list, rarity) => list.map(word => [word, rarity]),
      ),
    ),
);

/** Whether any kind of English spells a word so. Its case does not matter. */
export const isWord = memoize(
  word => hunspell().correct(word) || hunspell().correct(word.toUpperCase()),
);

/** 0 for the commonest words, and undefined for one too rare to suggest. */
export const rarityOf = word => rarities().get(word);

export const isCommon = word => rarities().has(word);
