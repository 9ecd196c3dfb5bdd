import { Buffer } from 'node:buffer';

const getUri = ({ profileId, name }) => `file:///${profileId}/${name}`;

/** `contents` maps URIs to Buffers. `stubPickedFile` sets what the next `pickFile` returns. */
export function createFakeFiles() {
  const contents = new Map();
  let pickedFile = null;
  return {
    contents,
    stubPickedFile(name, content) {
      const bytes = Buffer.from(content);
      pickedFile = { uri: getUri({ profileId: 'picked', name }), name, size: bytes.length };
      contents.set(pickedFile.uri, bytes);
    },
    async writeFile({ content, encoding = 'utf8', ...location }) {
      contents.set(getUri(location), Buffer.from(content, encoding));
      return getUri(location);
    },
    async moveFile(uri, location) {
      contents.set(getUri(location), contents.get(uri));
      contents.delete(uri);
      return getUri(location);
    },
    findFileUri: async (location) => (contents.has(getUri(location)) ? getUri(location) : null),
    readBase64: async (uri) => contents.get(uri).toString('base64'),
    readBundledBase64: async () => Buffer.from('bundled file').toString('base64'),
    readText: async (uri) => contents.get(uri).toString('utf8'),
    deleteFile: async (location) => contents.delete(getUri(location)),
    async deleteProfileFiles(profileId) {
      for (const uri of contents.keys()) {
        if (uri.startsWith(getUri({ profileId, name: '' }))) contents.delete(uri);
      }
    },
    pickFile: async () => pickedFile,
  };
}
