import { FIELD_DOCUMENTS } from '../assistant/fieldDocuments.js';

export function getReplyTargetKey(messageId) {
  return `inbox_reply_${messageId}`;
}

/** Removes the note and the versions that the assistant keeps on the device for a reply. */
export async function clearReplyHistory(workspace, messageId) {
  const store = await workspace.loadStore(FIELD_DOCUMENTS);
  store.deleteRecords([getReplyTargetKey(messageId)]);
}
