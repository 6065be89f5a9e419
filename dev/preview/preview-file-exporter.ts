import type { FileExporter } from '@/services/export/file-exporter';

/** Downloads the file in place of the share sheet. */
export const previewFileExporter: FileExporter = {
  async shareJsonFile(fileName, chunks) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([...chunks], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
