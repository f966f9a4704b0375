import fc from 'fast-check';
import JSZip from 'jszip';

const place = fc.integer({min: 0, max: 2 ** 30});
const byte = fc.oneof(fc.nat(255), fc.constantFrom(0, 1, 0x7f, 0x80, 0xff));

/** Ways in which a file gets damaged, each a function of its bytes. */
const damage = fc.oneof(
  {
    weight: 4,
    arbitrary: fc
      .array(fc.tuple(place, byte), {minLength: 1, maxLength: 100, size: 'max'})
      .map(changes => bytes => {
        changes.forEach(([at, value]) => (bytes[at % bytes.length] = value));
        return bytes;
      }),
  },
  fc.tuple(place, fc.nat(600), byte).map(
    ([at, size, value]) =>
      bytes =>
        bytes.fill(value, at % bytes.length, (at % bytes.length) + size),
  ),
  place.map(at => bytes => bytes.subarray(0, at % bytes.length)),
);

/** Damage to the zip alone would rarely get as far as the XML. */
async function inOnePart(bytes, index, apply) {
  const zip = await JSZip.loadAsync(bytes);
  const parts = zip.file(/\.(xml|rels)$/);
  const part = parts[index % parts.length];
  zip.file(part.name, apply(await part.async('uint8array')));
  return zip.generateAsync({type: 'uint8array'});
}

/** `count` functions that each give a damaged copy of a .doc or .docx. */
export const mutations = (seed, count) =>
  fc
    .sample(fc.tuple(damage, place, fc.boolean()), {
      seed,
      numRuns: count,
      unbiased: true,
    })
    .map(
      ([apply, index, isInside]) =>
        async bytes =>
          isInside && String.fromCharCode(bytes[0], bytes[1]) === 'PK'
            ? inOnePart(bytes, index, apply)
            : apply(new Uint8Array(bytes)),
    );
