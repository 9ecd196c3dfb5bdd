// Firestore's rules for which queries an index file serves. The emulator serves every query.
// https://firebase.google.com/docs/firestore/query-data/index-overview

import { partition, uniqBy } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';

const DOCUMENT_ID = '__name__';
const EQUALITY_OPERATORS = ['EQUAL', 'IN', 'IS_NULL', 'IS_NAN'];
const ARRAY_OPERATORS = ['ARRAY_CONTAINS', 'ARRAY_CONTAINS_ANY'];
const AUTOMATIC_INDEXES = [
  { queryScope: 'COLLECTION', order: 'ASCENDING' },
  { queryScope: 'COLLECTION', order: 'DESCENDING' },
  { queryScope: 'COLLECTION', arrayConfig: 'CONTAINS' },
];

const includesEqual = (items, expected) => items.some((item) => isEqual(item, expected));

/** Returns `filter` in disjunctive normal form. Firestore runs each conjunction as its own query. */
function listConjunctions(filter) {
  if (!filter) return [[]];
  if (!filter.compositeFilter) return [[filter.fieldFilter ?? filter.unaryFilter]];
  const operands = filter.compositeFilter.filters.map(listConjunctions);
  if (filter.compositeFilter.op === 'OR') return operands.flat();
  return operands.reduce((conjunctions, operand) =>
    conjunctions.flatMap((left) => operand.map((right) => [...left, ...right])),
  );
}

function buildMatchField({ field: { fieldPath }, op }) {
  return ARRAY_OPERATORS.includes(op)
    ? { fieldPath, arrayConfig: 'CONTAINS' }
    : { fieldPath, order: 'ASCENDING' };
}

/** A range filter sorts by its field. Every index ends in the document id, in its last direction. */
function listSortFields(orderBy, rangeFilters) {
  const lastOrder = orderBy.at(-1)?.direction ?? 'ASCENDING';
  const fields = uniqBy(
    [...orderBy, ...rangeFilters].map(({ field, direction = lastOrder }) => ({
      fieldPath: field.fieldPath,
      order: direction,
    })),
    ({ fieldPath }) => fieldPath,
  );
  const implicitField = { fieldPath: DOCUMENT_ID, order: fields.at(-2)?.order ?? 'ASCENDING' };
  return isEqual(fields.at(-1), implicitField) ? fields.slice(0, -1) : fields;
}

/** An override replaces the automatic indexes of its field, and of a map's subfields. */
function hasSingleFieldIndex({ fieldOverrides }, { collectionGroup, queryScope }, field) {
  const { fieldPath, ...mode } = field;
  if (fieldPath === DOCUMENT_ID) return false;
  const overrides = fieldOverrides.filter((entry) => entry.collectionGroup === collectionGroup);
  const override =
    overrides.find((entry) => entry.fieldPath === fieldPath) ??
    overrides.find((entry) => fieldPath.startsWith(`${entry.fieldPath}.`)) ??
    overrides.find((entry) => entry.fieldPath === '*');
  return includesEqual(override?.indexes ?? AUTOMATIC_INDEXES, { queryScope, ...mode });
}

/** `matchFields` may come in any order, but before `sortFields`. */
function hasCompositeIndex({ indexes }, { collectionGroup, queryScope }, matchFields, sortFields) {
  return indexes.some(
    (index) =>
      index.collectionGroup === collectionGroup &&
      index.queryScope === queryScope &&
      isEqual(index.fields.slice(matchFields.length), sortFields) &&
      matchFields.every((field) => includesEqual(index.fields, field)),
  );
}

/**
 * Returns the indexes that `structuredQuery` needs and `indexFile` lacks.
 *
 * @param structuredQuery A google.firestore.v1.StructuredQuery.
 * @param indexFile The content of firestore.indexes.json.
 */
export function findMissingIndexes({ from: [source], where, orderBy = [] }, indexFile) {
  const target = {
    collectionGroup: source.collectionId,
    queryScope: source.allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION',
  };
  return listConjunctions(where).flatMap((filters) => {
    const [matchFilters, rangeFilters] = partition(
      filters.filter(({ field }) => field.fieldPath !== DOCUMENT_ID),
      ({ op }) => EQUALITY_OPERATORS.includes(op) || ARRAY_OPERATORS.includes(op),
    );
    const matchFields = matchFilters.map(buildMatchField);
    const sortFields = listSortFields(orderBy, rangeFilters);
    const fields = [...matchFields, ...sortFields];
    // Without a sort order, Firestore merges the single-field indexes of the filters.
    const canUseSingleFields = fields.length === 1 || sortFields.length === 0;
    const isServed =
      (canUseSingleFields &&
        fields.every((field) => hasSingleFieldIndex(indexFile, target, field))) ||
      hasCompositeIndex(indexFile, target, matchFields, sortFields);
    return isServed ? [] : [{ ...target, fields }];
  });
}
