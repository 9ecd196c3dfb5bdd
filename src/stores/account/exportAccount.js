import { mapAsync } from 'es-toolkit/array';

const EXPORT_CONCURRENCY = 5;

async function readRemainingRecords(workspace, input) {
  const { records, next_after_id } = await workspace.callFunction('exportAccount', input);
  if (next_after_id === null) return records;
  return records.concat(
    await readRemainingRecords(workspace, { ...input, after_id: next_after_id }),
  );
}

/** Reads every page of every collection from the server, and opens the share sheet with the file. */
export async function exportAccount(workspace) {
  const { next_pages, ...exported } = await workspace.callFunction('exportAccount', {});
  async function completeCollection(input) {
    const records = await readRemainingRecords(workspace, input);
    exported[input.collection_path] = exported[input.collection_path].concat(records);
  }
  await mapAsync(next_pages, completeCollection, { concurrency: EXPORT_CONCURRENCY });
  const uri = await workspace.writeFile({
    name: 'rostrum-export.json',
    isTemporary: true,
    content: JSON.stringify(exported, null, 1),
  });
  await workspace.services.sharing.shareFile({ uri, mimeType: 'application/json' });
}
