import type { FileExporter } from '../../src/app/fileExporter';

/** Collects the file in memory, and saves it as a download in place of the share sheet. */
export const browserFileExporter: FileExporter = {
  fetchStream: ({ url, headers }, signal) => fetch(url, { headers, signal }),

  createCsvFile(fileName) {
    const chunks: BlobPart[] = [];
    return {
      append: (bytes) => void chunks.push(bytes),
      async share() {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob(chunks, { type: 'text/csv' }));
        link.download = fileName;
        link.click();
      },
      discard: () => void chunks.splice(0),
    };
  },
};
