import {anyOf, pattern} from '../text/patterns';

const REFERENCE = pattern('i')`
  \b${anyOf('article clause item paragraph para point section step')}
  \s(\d+(?:\.\w+|\s?\(\w+\))*)`;

/** The same for "4(b)", "4.b." and "Section 4 (B)". */
const keyOf = (number = '') =>
  number
    .toLowerCase()
    .match(/\d+|\b[a-z]{1,3}\b/g)
    ?.join('.');

/** The sentences of the numbered paragraph that a question names, as in "clause 4.2". */
export function namedClause(question, sentences) {
  const key = keyOf(REFERENCE.exec(question)?.[1]);
  return key ? sentences.filter(({number}) => keyOf(number) === key) : [];
}
