import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileExporter } from '../app/fileExporter';

export const expoFileExporter: FileExporter = {
  async exportFile({ url, headers }, fileName, signal) {
    const file = new File(Paths.cache, fileName);
    await File.downloadFileAsync(url, file, { headers, idempotent: true, signal });
    await shareAsync(file.uri);
  },
};
