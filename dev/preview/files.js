// Files live in the browser's Cache Storage, and their URIs are data URLs.

import { Asset } from 'expo-asset';

const getPath = ({ name }) => `/files/${encodeURIComponent(name)}`;
const MIME_TYPES = {
  jpg: 'image/jpeg',
  png: 'image/png',
  csv: 'text/csv',
  ics: 'text/calendar',
  json: 'application/json',
};

function readDataUrl(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const files = {
  async writeFile({ content, encoding = 'utf8', ...location }) {
    const type = MIME_TYPES[location.name.split('.').at(-1)] ?? 'application/octet-stream';
    const uri =
      encoding === 'base64'
        ? `data:${type};base64,${content}`
        : await readDataUrl(new Blob([content], { type }));
    await (await caches.open(location.profileId)).put(getPath(location), new Response(uri));
    return uri;
  },

  // A data URL has no location.
  moveFile: async (uri) => uri,

  async findFileUri(location) {
    const response = await (await caches.open(location.profileId)).match(getPath(location));
    return response ? response.text() : null;
  },

  readBase64: async (uri) =>
    (await readDataUrl(await (await fetch(uri)).blob())).split(',')[1] ?? '',
  readBundledBase64: (assetModule) => files.readBase64(Asset.fromModule(assetModule).uri),
  deleteFile: async (location) => (await caches.open(location.profileId)).delete(getPath(location)),
  deleteProfileFiles: (profileId) => caches.delete(profileId),

  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const [file] = input.files;
        resolve({ uri: URL.createObjectURL(file), name: file.name, size: file.size });
      };
      input.click();
    }),
};
