import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fetch } from 'expo/fetch';
import type { FileExporter } from '../app/fileExporter';

export const expoFileExporter: FileExporter = {
  fetchStream: ({ url, headers }, signal) => fetch(url, { headers, signal }),

  createCsvFile(fileName) {
    // The receiving app reads a shared file later, so a file is kept until the next export.
    const directory = new Directory(Paths.cache, 'exports');
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, fileName);
    file.create();
    return {
      append: (bytes) => file.write(bytes, { append: true }),
      share: () =>
        shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }),
      discard: () => file.delete(),
    };
  },
};
