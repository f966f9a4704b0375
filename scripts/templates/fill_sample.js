import {fillTemplate} from '../../src/formats/docx/fill_template';
import {contentOf} from '../../src/stores/templates/content';
import {readFields} from '../../src/stores/templates/read_fields';

function valuesOf(fields, typed) {
  const groups = fields.filter(({type}) => type === 'group');
  const {values, errors} = readFields(
    fields.filter(field => !groups.includes(field)),
    ({key, offer}) => typed[key] ?? offer?.() ?? '',
  );
  const error = Object.values(errors).find(Boolean);
  if (error) {
    throw new Error(error);
  }
  for (const group of groups) {
    values[group.key] = (typed[group.key] ?? []).map(entry =>
      valuesOf(group.fields, entry),
    );
  }
  return values;
}

/** Fills a template as its form would. `typed` holds texts by key, and lists of those for groups. */
export const fillSample = (template, bytes, typed, photo) =>
  fillTemplate(bytes, {
    ...contentOf(template, valuesOf(template.fields, typed)),
    photo,
  });
