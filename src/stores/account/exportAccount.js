import { mapAsync, zipObject } from 'es-toolkit/array';

const EXPORT_CONCURRENCY = 5;

async function readCollection(workspace, collectionPath) {
  const records = [];
  let afterId = null;
  do {
    const page = await workspace.callFunction('exportAccount', {
      collection_path: collectionPath,
      after_id: afterId,
    });
    records.push(...page.records);
    afterId = page.next_after_id;
  } while (afterId !== null);
  return records;
}

/** Reads every page of every collection from the server, and opens the share sheet with the file. */
export async function exportAccount(workspace) {
  const { profileId, services } = workspace;
  const { large_collection_paths, ...account } = await workspace.callFunction('exportAccount', {});
  const recordLists = await mapAsync(
    large_collection_paths,
    (collectionPath) => readCollection(workspace, collectionPath),
    { concurrency: EXPORT_CONCURRENCY },
  );
  const exported = { ...account, ...zipObject(large_collection_paths, recordLists) };
  const uri = await services.files.writeFile({
    profileId,
    name: 'rostrum-export.json',
    isTemporary: true,
    content: JSON.stringify(exported, null, 1),
  });
  await services.sharing.shareFile({ uri, mimeType: 'application/json' });
}
