import type { FileStorage } from '@/services/storage/file-storage';

/** The start of a JPEG file. It is the content of every imported file. */
export const FAKE_FILE_BASE64 = '/9j/4AAQSkZJRgABAQAAAQABAAD/2Q==';

export interface FakeFileStorage extends FileStorage {
  listPaths(): string[];
  listDeletedTemporaryUris(): string[];
  /** Simulates a full disk. */
  setWritesFailing(isFailing: boolean): void;
}

export function createFakeFileStorage(): FakeFileStorage {
  const deletedTemporaryUris: string[] = [];
  const movedTemporaryUris: string[] = [];
  let paths: string[] = [];
  let areWritesFailing = false;

  return {
    async importFile(accountId, temporaryUri) {
      if (areWritesFailing) {
        throw new Error('No space left on device');
      }
      if ([...movedTemporaryUris, ...deletedTemporaryUris].includes(temporaryUri)) {
        throw new Error(`No file exists at temporaryUri "${temporaryUri}"`);
      }
      movedTemporaryUris.push(temporaryUri);
      const path = `accounts/${accountId}/${temporaryUri.split('/').at(-1)}`;
      paths.push(path);
      return path;
    },
    resolveUri: (path) => `file:///documents/${path}`,
    readBase64: async (path) => (paths.includes(path) ? FAKE_FILE_BASE64 : null),
    async deleteFile(deletedPath) {
      paths = paths.filter((path) => path !== deletedPath);
    },
    async deleteTemporaryFile(temporaryUri) {
      deletedTemporaryUris.push(temporaryUri);
    },
    async deleteAccountFiles(accountId) {
      paths = paths.filter((path) => !path.startsWith(`accounts/${accountId}/`));
    },
    listPaths: () => [...paths],
    listDeletedTemporaryUris: () => [...deletedTemporaryUris],
    setWritesFailing(isFailing) {
      areWritesFailing = isFailing;
    },
  };
}
