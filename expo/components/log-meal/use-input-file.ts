import { useEffect, useState } from 'react';

import { useSession } from '@/providers/contexts';
import { runInBackground } from '@/session/run-in-background';
import { deleteUnattachedFile } from '@/use-cases/delete-unattached-file';

export interface InputFile {
  /** Absolute. It changes when the file is imported. */
  uri: string;
  /** `null` until the file is imported. */
  path: string | null;
  /** Moves the file into the account's directory, unless it is there, and returns its path. */
  importFile: () => Promise<string>;
}

interface FileImport {
  temporaryUri: string;
  path: string;
}

/** Owns a photo or a recording. Once replaced or unmounted, it is deleted unless a draft has it. */
export function useInputFile(temporaryUri: string | null): InputFile | null {
  const session = useSession();
  const { fileStorage } = session.services;
  const [lastImport, setLastImport] = useState<FileImport | null>(null);
  const path = lastImport?.temporaryUri === temporaryUri ? lastImport.path : null;

  useEffect(() => {
    return () => {
      if (temporaryUri !== null) {
        runInBackground(fileStorage.deleteTemporaryFile, temporaryUri);
      }
    };
  }, [fileStorage, temporaryUri]);

  useEffect(() => {
    return () => {
      if (path !== null) {
        runInBackground(deleteUnattachedFile, session, path);
      }
    };
  }, [session, path]);

  if (temporaryUri === null) {
    return null;
  }
  if (path !== null) {
    return { uri: fileStorage.resolveUri(path), path, importFile: async () => path };
  }
  return {
    uri: temporaryUri,
    path,
    async importFile() {
      const importedPath = await fileStorage.importFile(session.accountId, temporaryUri);
      setLastImport({ temporaryUri, path: importedPath });
      return importedPath;
    },
  };
}
