// Every device storage key. Keys carry the format version and the profile id, so one account
// never reads another's data and one prefix removes all of an account's data.

const FORMAT_VERSION = 1;
const ROOT_PREFIX = `rostrum/v${FORMAT_VERSION}`;

export const SESSION_KEY = `${ROOT_PREFIX}/session`;
export const INSTALLATION_ID_KEY = `${ROOT_PREFIX}/device_id`;

export function getCollectionKey(profileId, collectionName, suffix) {
  return `${ROOT_PREFIX}/${profileId}/${collectionName}/${suffix}`;
}

export async function removeProfileKeys(storage, profileId) {
  const keys = await storage.getAllKeys();
  const profileKeys = keys.filter((key) => key.startsWith(`${ROOT_PREFIX}/${profileId}/`));
  if (profileKeys.length > 0) await storage.multiRemove(profileKeys);
}
