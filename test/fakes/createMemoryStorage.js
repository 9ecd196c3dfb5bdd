/** AsyncStorage's interface over a Map. Set `failure` to make writes reject with it. */
export function createMemoryStorage(initialEntries = []) {
  const values = new Map(initialEntries);
  const storage = {
    values,
    failure: null,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: (key, value) => storage.multiSet([[key, value]]),
    removeItem: (key) => storage.multiRemove([key]),
    async multiSet(pairs) {
      if (storage.failure) throw storage.failure;
      pairs.forEach(([key, value]) => values.set(key, value));
    },
    async multiRemove(keys) {
      keys.forEach((key) => values.delete(key));
    },
  };
  return storage;
}
