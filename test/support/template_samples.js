import fs from 'node:fs';
import mapValues from 'lodash-es/mapValues';
import {fillSample} from '../../scripts/templates/fill_sample';
import SAMPLES from '../../scripts/templates/samples.json';

export const AWKWARD = '<b> & {{name}} {{#x}} $& “नमस्ते”';

const PHOTO = {
  dataUrl: `data:image/png;base64,${fs.readFileSync('scripts/templates/portrait.png', 'base64')}`,
  width: 105,
  height: 135,
};

const fieldWith = (fields, key) => fields.find(field => field.key === key);

export function takesAnyText(field) {
  try {
    return (
      ['text', 'multiline'].includes(field.type) && Boolean(field.read(AWKWARD))
    );
  } catch {
    return false;
  }
}

const lengthened = (fields, typed) =>
  mapValues(typed, (text, key) => {
    const field = fieldWith(fields, key);
    if (field.type === 'group') {
      return Array(6)
        .fill(text)
        .flat()
        .map(entry => lengthened(field.fields, entry));
    }
    if (field.type === 'multiline') {
      return Array(4).fill(`${text} ${AWKWARD} ${text}`).join('\n');
    }
    return takesAnyText(field) ? `${`${text} `.repeat(5)}${AWKWARD}` : text;
  });

const shortened = (fields, typed) =>
  mapValues(typed, (text, key) => {
    const field = fieldWith(fields, key);
    if (field.atLeastOne) {
      return [shortened(field.fields, text[0])];
    }
    return field.required ? text : undefined;
  });

const SIZES = {
  short: shortened,
  usual: (fields, typed) => typed,
  long: lengthened,
};

/** A bundled template filled with only what it requires, as usual, or with very long values. */
export const filled = (template, size, changes) =>
  fillSample(
    template,
    fs.readFileSync(`assets/templates/${template.bodyAsset}`),
    {...SIZES[size](template.fields, SAMPLES[template.id]), ...changes},
    size === 'short' ? undefined : PHOTO,
  );
