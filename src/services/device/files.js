// Files are addressed by profile and name, because the app's directory moves on iOS updates.

import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

const getProfileDirectory = (root, profileId) => new Directory(root, 'profiles', profileId);

function getFile({ profileId, name, isTemporary = false }) {
  return new File(getProfileDirectory(isTemporary ? Paths.cache : Paths.document, profileId), name);
}

export const files = {
  /** Writes `content`, encoded as 'utf8' or 'base64', and resolves to the file's URI. */
  async writeFile({ content, encoding = 'utf8', ...location }) {
    const file = getFile(location);
    file.create({ intermediates: true, overwrite: true });
    await file.write(content, { encoding });
    return file.uri;
  },

  /** Resolves to the URI of `{ profileId, name }`, or null when the file does not exist. */
  async findFileUri(location) {
    const file = getFile(location);
    return file.exists ? file.uri : null;
  },

  readBase64: (uri) => new File(uri).base64(),
  readText: (uri) => new File(uri).text(),

  /** Reads a file that ships in the app, given what its `import` returned. */
  async readBundledBase64(assetModule) {
    const [{ localUri }] = await Asset.loadAsync(assetModule);
    return files.readBase64(localUri);
  },

  async deleteFile(location) {
    const file = getFile(location);
    if (file.exists) file.delete();
  },

  async deleteProfileFiles(profileId) {
    for (const root of [Paths.document, Paths.cache]) {
      const directory = getProfileDirectory(root, profileId);
      if (directory.exists) directory.delete();
    }
  },

  /** Opens the system's picker. Resolves to `{ uri, name, size }`, or null when cancelled. */
  async pickFile({ mimeTypes = ['*/*'] } = {}) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    return assets ? { uri: assets[0].uri, name: assets[0].name, size: assets[0].size ?? 0 } : null;
  },
};
