import CFB from 'cfb';
import {assertIntact} from '../errors';
import {i32, recordsOf, sliceAt, u16} from './bytes';

// Chains that run backwards are walked more than once, but never this often.
const MAX_WALKS = 32;
const ENTRY_SIZE = 128;

const numbersIn = bytes => recordsOf(bytes, 4).map(number => i32(number));

/** Follows `next` from `start`. A chain that is longer than `limit` is a loop. */
function follow(start, next, limit) {
  const chain = [];
  for (let at = start; at >= 0; at = next(at)) {
    assertIntact(chain.push(at) <= limit);
  }
  return chain;
}

function checkSectors(chainFrom, count) {
  const seen = new Set();
  let steps = 0;
  for (let start = 0; start < count; start++) {
    const chain = seen.has(start) ? [] : chainFrom(start);
    chain.forEach(sector => seen.add(sector));
    steps += chain.length;
    assertIntact(steps <= MAX_WALKS * count);
  }
}

function checkDirectory(entries) {
  const links = entries.map(entry => numbersIn(sliceAt(entry, 68, 12)));
  const [[leftOfRoot, rightOfRoot]] = links;
  assertIntact(leftOfRoot <= 0 && rightOfRoot <= 0);
  const parents = new Map();
  links.forEach((targets, index) => {
    for (const target of targets.filter(link => link > 0)) {
      assertIntact(!parents.has(target));
      parents.set(target, index);
    }
  });
  links.forEach((_, index) =>
    follow(index, at => parents.get(at), links.length),
  );
}

/** cfb trusts a file's links ([MS-CFB] 2.3, 2.6), and would follow a loop for ever. */
function checkLinks(bytes) {
  const shift = u16(bytes, 30);
  assertIntact(shift === 9 || shift === 12);
  const size = 2 ** shift;
  const count = Math.ceil(bytes.length / size) - 1;
  const sector = index => sliceAt(bytes, (index + 1) * size, size);
  const fat = [
    sliceAt(bytes, 76, 436),
    ...follow(i32(bytes, 68), at => i32(sector(at), size - 4), count).map(at =>
      sector(at).subarray(0, -4),
    ),
  ]
    .flatMap(numbersIn)
    .flatMap(at => (at >= 0 ? numbersIn(sector(at)) : []));
  const chainFrom = start => follow(start, at => fat[at], fat.length);
  checkSectors(chainFrom, count);
  checkDirectory(
    chainFrom(i32(bytes, 48)).flatMap(at => recordsOf(sector(at), ENTRY_SIZE)),
  );
}

/** Gives a function from a top-level stream's name to its bytes, if there is one. */
export function openContainer(bytes) {
  checkLinks(bytes);
  const container = CFB.parse(bytes);
  return name => {
    const content = CFB.find(container, `/${name}`)?.content;
    return content && new Uint8Array(content);
  };
}
