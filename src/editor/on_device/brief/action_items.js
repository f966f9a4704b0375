import sortBy from 'lodash-es/sortBy';
import uniqBy from 'lodash-es/uniqBy';
import {findDates} from '../text/dates';
import {anyOf, pattern} from '../text/patterns';

const MOST_ITEMS = 12;

const TASK = anyOf(`
  apply approve arrange attend book bring buy call check circulate collect complete confirm
  contact deliver draft email ensure file fill finali[sz]e finish fix follow_up inform
  make_sure notify order organi[sz]e pay prepare present provide register remember remind renew
  reply report return review schedule send set_up share sign submit update verify write
`);

const MARKED = /^\W*(?:action(?: item)?|to-? ?do|task)\s*:|^\W*(?:☐|\[ \])/i;
const TASK_HEADING =
  /^[\W\d]*(?:action (?:items?|points?)|actions|next steps|to-? ?do)\W*$/i;
const REQUEST = /\b(?:please|kindly)\s(?!note|see|find|refer|feel)/i;
const DUTY = pattern('i')`\b${anyOf(`
  must shall needs?_to ha(?:s|ve)_to agrees?_to (?:is|are)_(?:required|requested|asked)_to
  (?:is|are)_due due_(?:on|by|before) deadline
`)}\b(?!\s${anyOf('not mean include apply have be_(?:deemed|governed|construed)')}\b)`;
const ASSIGNMENT = pattern('u')`
  (?:\b(?:will|should)|['’]ll|^\W*\p{Lu}\p{L}+(?:\s\p{Lu}\p{L}+)?\sto)\s${TASK}\b`;
const COMMAND = pattern('i')`
  ^[\W\d]*${TASK}\s${anyOf('the an? all any your our this that it us me with for to by')}\b`;

/** How surely a sentence gives someone something to do; 0 if it does not. */
function urgency({text, heading}) {
  const isListed = MARKED.test(text) || TASK_HEADING.test(heading);
  const isWorded =
    !/[?:]$/.test(text) &&
    [REQUEST, DUTY, ASSIGNMENT, COMMAND].some(cue => cue.test(text));
  if (!/\s/.test(text) || !(isListed || isWorded)) {
    return 0;
  }
  return (isListed ? 3 : 1) + Math.min(1, findDates(text).length);
}

/** Tasks, requests and duties, in their order. Listed and dated ones are kept first. */
export function actionItems(sentences) {
  const tasks = uniqBy(sentences, 'text')
    .map((sentence, index) => ({sentence, index, score: urgency(sentence)}))
    .filter(({score}) => score > 0);
  const kept = sortBy(tasks, ({score}) => -score).slice(0, MOST_ITEMS);
  return sortBy(kept, 'index').map(({sentence}) => sentence);
}
