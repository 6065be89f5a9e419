import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deleteIfExists } from '../storage/delete-if-exists';
import type { FileExporter } from './file-exporter';

export const EXPORT_DIRECTORY_NAME = 'Exports';

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export const deviceFileExporter: FileExporter = {
  async shareJsonFile(fileName, chunks) {
    // An Android app can read the file after the sheet closes, so it stays until the next export.
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    deleteIfExists(directory);
    directory.create();

    const file = new File(directory, fileName);
    file.create();
    for (const chunk of chunks) {
      file.write(chunk, { append: true });
      await yieldToEventLoop();
    }
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
