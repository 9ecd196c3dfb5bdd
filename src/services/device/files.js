// Files are addressed by profile and name, because the app's directory moves on iOS updates.

import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { AppError } from '../../../functions/domain/errors.js';

const getProfileDirectory = (root, profileId) => new Directory(root, 'profiles', profileId);
/** Holds the copy of the last picked file, which may be a list of supporters. */
const getPickedFile = () => new File(Paths.cache, 'picked-file');

function getFile({ profileId, name, isTemporary = false }) {
  return new File(getProfileDirectory(isTemporary ? Paths.cache : Paths.document, profileId), name);
}

async function replaceFile(sourceUri, destination) {
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await new File(sourceUri).move(destination, { overwrite: true });
  return destination.uri;
}

export const files = {
  /** Writes `content`, encoded as 'utf8' or 'base64', and resolves to the file's URI. */
  async writeFile({ content, encoding = 'utf8', ...location }) {
    // A native write is not atomic, so the file gets its name only once it is complete.
    const partialFile = getFile({ ...location, name: `${location.name}.partial` });
    try {
      partialFile.create({ intermediates: true, overwrite: true });
      partialFile.write(content, { encoding });
      return await replaceFile(partialFile.uri, getFile(location));
    } catch (error) {
      if (partialFile.exists) partialFile.delete();
      throw new AppError('file_write_failed', `Writing ${location.name} failed: ${error.message}`);
    }
  },

  /** Moves a file that a library created to `location`, and resolves to its new URI. */
  moveFile: (uri, location) => replaceFile(uri, getFile(location)),

  /** Resolves to the URI of `{ profileId, name }`, or null when the file does not exist. */
  async findFileUri(location) {
    const file = getFile(location);
    return file.exists ? file.uri : null;
  },

  readBase64: (uri) => new File(uri).base64(),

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
    const entries = [
      getProfileDirectory(Paths.document, profileId),
      getProfileDirectory(Paths.cache, profileId),
      getPickedFile(),
    ];
    entries.filter((entry) => entry.exists).forEach((entry) => entry.delete());
  },

  /** Opens the system's picker. Resolves to `{ uri, name, size }`, or null when cancelled. */
  async pickFile({ mimeTypes = ['*/*'] } = {}) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    if (!assets) return null;
    const uri = await replaceFile(assets[0].uri, getPickedFile());
    // Cloud providers on Android may report no size, so the copy is measured.
    return { uri, name: assets[0].name, size: getPickedFile().size };
  },
};
