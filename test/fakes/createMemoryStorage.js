export const DISK_FULL_ERROR = new Error('database or disk is full');

/**
 * AsyncStorage's interface over a Map. Set `failure` to make writes reject with it. A read rejects
 * when it includes one of `unreadableKeys`. `onChange` runs after each key is set or removed.
 */
export function createMemoryStorage(initialEntries = []) {
  const values = new Map(initialEntries);

  function readValue(key) {
    if (storage.unreadableKeys.has(key)) throw new Error(`disk I/O error at ${key}`);
    return values.get(key) ?? null;
  }

  const storage = {
    values,
    failure: null,
    unreadableKeys: new Set(),
    onChange: null,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => readValue(key),
    multiGet: async (keys) => keys.map((key) => [key, readValue(key)]),
    setItem: (key, value) => storage.multiSet([[key, value]]),
    removeItem: (key) => storage.multiRemove([key]),
    async multiSet(pairs) {
      if (storage.failure) throw storage.failure;
      for (const [key, value] of pairs) {
        values.set(key, value);
        storage.onChange?.();
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        values.delete(key);
        storage.onChange?.();
      }
    },
  };
  return storage;
}
