/** An account's photos, recordings and exports. A `path` is relative to the document directory. */
export interface FileStorage {
  /** Moves a temporary file into the account's directory and returns its path. */
  importFile(accountId: string, temporaryUri: string): Promise<string>;
  resolveUri(path: string): string;
  /** Resolves to `null` if the file is missing. */
  readBase64(path: string): Promise<string | null>;
  /** A missing file is no error. */
  deleteFile(path: string): Promise<void>;
  /** Deletes a photo or a recording that was not imported. A missing file is no error. */
  deleteTemporaryFile(temporaryUri: string): Promise<void>;
  /** Also deletes every export and every temporary photo and recording. */
  deleteAccountFiles(accountId: string): Promise<void>;
}
