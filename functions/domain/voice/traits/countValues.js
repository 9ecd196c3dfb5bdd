import { orderBy } from 'es-toolkit/array';

/**
 * Returns `[{ value, count }]`, most frequent first, for the values that occur in at least
 * `minCount` of `valueLists`. Case and apostrophe style are ignored; the first spelling is kept.
 */
export function countValues(valueLists, minCount) {
  const entries = new Map();
  valueLists.forEach((values, listIndex) => {
    for (const value of values) {
      const key = value.toLowerCase().replaceAll('’', "'");
      const entry = entries.get(key) ?? { value, count: 0, lastListIndex: -1 };
      if (entry.lastListIndex !== listIndex) entry.count += 1;
      entry.lastListIndex = listIndex;
      entries.set(key, entry);
    }
  });
  const frequentEntries = [...entries.values()].filter(({ count }) => count >= minCount);
  return orderBy(frequentEntries, ['count'], ['desc']).map(({ value, count }) => ({
    value,
    count,
  }));
}
