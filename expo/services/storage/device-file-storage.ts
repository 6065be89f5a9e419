import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { EXPORT_DIRECTORY_NAME } from '../export/device-file-exporter';
import { deleteIfExists } from './delete-if-exists';
import type { FileStorage } from './file-storage';

/** Under the cache directory. expo-audio writes to `ExpoAudio` on iOS and to `Audio` on Android. */
const TEMPORARY_DIRECTORY_NAMES = [
  'ImagePicker',
  'ImageManipulator',
  'ExpoAudio',
  'Audio',
  EXPORT_DIRECTORY_NAME,
];

function getAccountPath(accountId: string): string {
  return `accounts/${accountId}`;
}

export const deviceFileStorage: FileStorage = {
  async importFile(accountId, temporaryUri) {
    const accountPath = getAccountPath(accountId);
    new Directory(Paths.document, accountPath).create({ intermediates: true, idempotent: true });
    const file = new File(temporaryUri);
    const path = `${accountPath}/${randomUUID()}${file.extension}`;
    await file.move(new File(Paths.document, path));
    return path;
  },
  resolveUri: (path) => new File(Paths.document, path).uri,
  async readBase64(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.base64() : null;
  },
  deleteFile: async (path) => deleteIfExists(new File(Paths.document, path)),
  deleteTemporaryFile: async (temporaryUri) => deleteIfExists(new File(temporaryUri)),
  async deleteAccountFiles(accountId) {
    deleteIfExists(new Directory(Paths.document, getAccountPath(accountId)));
    for (const name of TEMPORARY_DIRECTORY_NAMES) {
      deleteIfExists(new Directory(Paths.cache, name));
    }
  },
};
