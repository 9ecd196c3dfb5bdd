// The real adapter on the in-memory file system that expo-file-system ships for Jest.

import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { files } from '../services/device/files.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const LOCATION = { profileId: 'profile', name: 'notes.txt' };
const CONTACTS_CSV = 'email\nana@example.org';

function stubFullDisk() {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });
}

function stubPickedFileWithoutSize() {
  const copy = new File(Paths.cache, 'copy.csv');
  copy.write(CONTACTS_CSV);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: copy.uri, name: 'contacts.csv' }] });
}

afterEach(() => files.deleteProfileFiles(LOCATION.profileId));

test('a second write replaces the file', async () => {
  await files.writeFile({ ...LOCATION, content: 'first' });
  const uri = await files.writeFile({ ...LOCATION, content: btoa('second'), encoding: 'base64' });
  expect(await new File(uri).text()).toBe('second');
});

test('a failed write rejects with file_write_failed and leaves no file', async () => {
  stubFullDisk();
  await expect(files.writeFile({ ...LOCATION, content: 'text' })).rejects.toMatchObject({
    code: 'file_write_failed',
  });
  expect(await files.findFileUri(LOCATION)).toBeNull();
});

test('a picked file has a size even when its provider reports none', async () => {
  stubPickedFileWithoutSize();
  expect((await files.pickFile()).size).toBe(CONTACTS_CSV.length);
});

test('deleting a profile’s files deletes the copy of a picked file', async () => {
  stubPickedFileWithoutSize();
  await files.pickFile();
  await files.deleteProfileFiles(LOCATION.profileId);
  expect(Paths.cache.list().filter((entry) => entry instanceof File)).toEqual([]);
});
