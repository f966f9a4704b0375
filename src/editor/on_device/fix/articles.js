import {isStopWord} from '../text/terms';
import {isCommon} from './dictionary';

const SAID_EITHER_WAY = /^(?:herb|histor|homage|hotel)/;
const SILENT_H = /^(?:heir|honest|hono|hour)/;
const SAID_WITH_Y_OR_W =
  /^(?:eu|ewe|once|ones?$|unanim|uni(?![dmn])|u[bklrst][aeiou])/;

/** "a" or "an". Nothing if both are right, or if the "a" may be a letter: "a and b". */
export function articleFor(word) {
  const isUnsure =
    !isCommon(word) || isStopWord(word) || SAID_EITHER_WAY.test(word);
  if (isUnsure) {
    return undefined;
  }
  const startsWithVowelSound = /^[aeiou]/.test(word)
    ? !SAID_WITH_Y_OR_W.test(word)
    : SILENT_H.test(word);
  return startsWithVowelSound ? 'an' : 'a';
}
