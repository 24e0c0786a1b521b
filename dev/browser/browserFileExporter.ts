import type { FileExporter } from '../../src/app/fileExporter';

export const browserFileExporter: FileExporter = {
  async exportFile({ url, headers }, fileName, signal) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`GET ${url} answered ${response.status}`);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
  },
};
