import type { AuthorizedRequest } from '../protocol/apiClient';

export interface ExportFile {
  append(bytes: Uint8Array<ArrayBuffer>): void;
  /** Opens the share sheet. */
  share(): Promise<void>;
  discard(): void;
}

export interface FileExporter {
  /** A fetch whose response body is a stream, which axios cannot give on a phone. */
  fetchStream(request: AuthorizedRequest, signal: AbortSignal): Promise<Response>;
  createCsvFile(fileName: string): ExportFile;
}
