/** Returns null when `json` is null or not valid JSON. */
export function parseStoredJson(json) {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

/** Resolves to null when `key` is absent or corrupt, so use it only for values that can be rebuilt. */
export async function readJsonValue(storage, key) {
  return parseStoredJson(await storage.getItem(key));
}
