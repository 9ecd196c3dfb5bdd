// Images never change, so each is pushed whole, once. Its entry holds the base64 `data` only until
// the server has it; after that the device keeps just the file.

export const assetStrategy = {
  batchSize: 1,
  trackChange: (entry, record) => ({ record, pending: {} }),
  applyPull: (entry) => entry,

  async push([{ record }], { collection, remote }) {
    await remote.writeBatch(collection, [{ data: record, isMerge: false, setChanges: {} }]);
    return [null];
  },

  acknowledgePush: (entry, pushedEntry) =>
    entry === pushedEntry ? [{ record: { ...entry.record, data: '' }, pending: null }] : [],
};
