const printFields = (fields, values) =>
  Object.fromEntries(
    fields.map(field => [field.key, printField(field, values[field.key])]),
  );

function printField({type, fields, print}, value) {
  if (type === 'group') {
    return value.map(entry => printFields(fields, entry));
  }
  return value === undefined ? '' : print(value);
}

/** What a template's tags stand for: each field in print, and what is derived from them. */
export function contentOf({fields, derive}, values) {
  const printed = printFields(fields, values);
  return {...printed, ...derive?.(values, printed)};
}

/** Joins the parts that were given, so that no separator is left hanging. */
export const joined = (parts, separator = '  ·  ') =>
  parts.filter(Boolean).join(separator);
