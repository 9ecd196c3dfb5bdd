// Field declarations. Each one yields a default value, a check on the device
// (findInvalidField) and a condition in firestore.rules (scripts/rules/).

const MAX_ID_LENGTH = 128;
const ISO_INSTANT_LENGTH = 24;
const CALENDAR_DATE_LENGTH = 10;

export const SCOPES = ['campaign', 'official'];

/** A field whose `defaultValue` is null also accepts null. */
export const field = {
  text: (maxSize, defaultValue = '') => ({ type: 'string', maxSize, defaultValue }),
  integer: (min, max, defaultValue = min) => ({ type: 'int', min, max, defaultValue }),
  boolean: (defaultValue = false) => ({ type: 'bool', defaultValue }),
  oneOf: (values, defaultValue = values[0]) => ({ type: 'enum', values, defaultValue }),
  list: (maxSize, defaultValue = []) => ({ type: 'list', maxSize, defaultValue }),
  /** A list of distinct strings, pushed as additions and removals so that devices merge. */
  set: (maxSize) => ({ type: 'list', maxSize, defaultValue: [], isSet: true }),
  /** A list of objects with an `id`, which the 'merge' strategy merges item by item. */
  items: (maxSize) => ({ type: 'list', maxSize, defaultValue: [], hasItemIds: true }),
  map: (maxSize, defaultValue = {}) => ({ type: 'map', maxSize, defaultValue }),
  id: () => field.text(MAX_ID_LENGTH, null),
  instant: () => field.text(ISO_INSTANT_LENGTH, null),
  date: () => field.text(CALENDAR_DATE_LENGTH, null),
  scope: () => field.oneOf(SCOPES),
};

const VALIDATORS = {
  string: (value, { maxSize }) => typeof value === 'string' && value.length <= maxSize,
  int: (value, { min, max }) => Number.isInteger(value) && value >= min && value <= max,
  bool: (value) => typeof value === 'boolean',
  enum: (value, { values }) => values.includes(value),
  list: (value, { maxSize }) => Array.isArray(value) && value.length <= maxSize,
  map: (value, { maxSize }) =>
    typeof value === 'object' && !Array.isArray(value) && Object.keys(value).length <= maxSize,
};

function isValidValue(declaration, value) {
  if (declaration === undefined) return false;
  if (value === null) return declaration.defaultValue === null;
  return VALIDATORS[declaration.type](value, declaration);
}

/** Returns the name of the first entry of `values` that the owner may not store, or undefined. */
export function findInvalidField(collection, values) {
  return Object.keys(values).find((name) => !isValidValue(collection.fields[name], values[name]));
}
