import {InputError} from '../../utils/input_error';

/**
 * Reads what is typed in `fields`. Gives those that are `shown`, and their `values` and
 * `errors` by key. A field that is empty, hidden or unreadable has no value.
 */
export function readFields(fields, textOf) {
  const shown = [];
  const values = {};
  const errors = {};

  function read(field) {
    const typed = textOf(field).trim();
    try {
      values[field.key] = typed ? field.read(typed) : undefined;
    } catch (error) {
      if (!(error instanceof InputError)) {
        throw error;
      }
      errors[field.key] = error.message;
    }
  }

  function problemWith({key, label, required, neededFor, check}) {
    if (values[key] !== undefined) {
      return check?.(values[key], values);
    }
    return required ? `${label} is required.` : neededFor?.(values);
  }

  for (const field of fields) {
    if (!field.when || field.when(values)) {
      shown.push(field);
      read(field);
    }
  }
  for (const field of shown) {
    errors[field.key] ??= problemWith(field) || undefined;
  }
  return {shown, values, errors};
}
