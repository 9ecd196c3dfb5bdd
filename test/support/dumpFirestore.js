/** Returns the data of every document under `parent` by path, below missing documents too. */
export async function dumpFirestore(parent) {
  async function dumpDocument(reference) {
    const [snapshot, descendants] = await Promise.all([reference.get(), dumpFirestore(reference)]);
    return { ...(snapshot.exists && { [reference.path]: snapshot.data() }), ...descendants };
  }
  const collections = await parent.listCollections();
  const references = (
    await Promise.all(collections.map((collection) => collection.listDocuments()))
  ).flat();
  return Object.assign({}, ...(await Promise.all(references.map(dumpDocument))));
}
