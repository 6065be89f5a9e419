import type { FileExporter } from '@/services/export/file-exporter';

interface SharedFile {
  fileName: string;
  content: string;
}

export interface FakeFileExporter extends FileExporter {
  listSharedFiles(): SharedFile[];
  /** Simulates a full disk. */
  setWritesFailing(isFailing: boolean): void;
}

export function createFakeFileExporter(): FakeFileExporter {
  const sharedFiles: SharedFile[] = [];
  let areWritesFailing = false;

  return {
    async shareJsonFile(fileName, chunks) {
      if (areWritesFailing) {
        throw new Error('No space left on device');
      }
      sharedFiles.push({ fileName, content: [...chunks].join('') });
    },
    listSharedFiles: () => [...sharedFiles],
    setWritesFailing(isFailing) {
      areWritesFailing = isFailing;
    },
  };
}
