import type { AuthorizedRequest } from '../protocol/apiClient';

export interface FileExporter {
  /** Downloads the response to a file and opens the share sheet once the file is complete. */
  exportFile(request: AuthorizedRequest, fileName: string, signal: AbortSignal): Promise<void>;
}
