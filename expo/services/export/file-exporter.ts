export interface FileExporter {
  /**
   * Appends `chunks` to a new file and opens the share sheet. A generator keeps only one chunk in
   * memory. Resolves when the sheet closes, whether or not the user shared the file.
   */
  shareJsonFile(fileName: string, chunks: Iterable<string>): Promise<void>;
}
