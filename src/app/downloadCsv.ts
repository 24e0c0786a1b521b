import type { AuthorizedRequest } from '../protocol/apiClient';
import { ApiError } from '../protocol/ApiError';
import type { Schemas } from '../protocol/types';
import type { ExportFile, FileExporter } from './fileExporter';

const IDLE_TIMEOUT_MS = 30_000;
const LINE_FEED = 0x0a;
/** With `terminator=nul`, the server ends a complete export with this byte. */
const TERMINATOR = 0x00;

export interface ExportProgress {
  rowCount: number;
  /** From 0 to 1. */
  fraction: number;
}

/** The download failed, stalled or was cancelled before its last byte. */
export class IncompleteDownloadError extends Error {}

interface DownloadOptions {
  exporter: FileExporter;
  request: AuthorizedRequest;
  fileName: string;
  /** Cancels the download. A failed download aborts it too, which closes the connection. */
  controller: AbortController;
  onProgress: (progress: ExportProgress) => void;
}

/** Streams an export into a file. Resolves only with a complete file, and deletes any other. */
export async function downloadCsv(options: DownloadOptions): Promise<ExportFile> {
  const { exporter, request, fileName, controller, onProgress } = options;
  const file = exporter.createCsvFile(fileName);
  try {
    const response = await awaitNetwork(
      exporter.fetchStream(request, controller.signal),
      controller,
    );
    if (!response.ok || !response.body) throw await readError(response);
    const estimatedRowCount = Number(response.headers.get('X-Estimated-Row-Count')) || Infinity;
    const reader = response.body.getReader();
    let lineCount = 0;
    for (;;) {
      const { value: bytes } = await awaitNetwork(reader.read(), controller);
      if (!bytes) throw new IncompleteDownloadError('The response ended without its terminator');
      const isComplete = bytes[bytes.length - 1] === TERMINATOR;
      file.append(isComplete ? bytes.slice(0, -1) : bytes);
      if (isComplete) return file;
      lineCount += countLines(bytes);
      const rowCount = Math.max(0, lineCount - 1);
      onProgress({ rowCount, fraction: Math.min(1, rowCount / estimatedRowCount) });
    }
  } catch (error) {
    controller.abort();
    file.discard();
    throw error;
  }
}

/** Aborts `controller` when `operation` stalls, and reports every failure as an incomplete download. */
async function awaitNetwork<Result>(
  operation: Promise<Result>,
  controller: AbortController,
): Promise<Result> {
  const timer = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
  try {
    return await operation;
  } catch (error) {
    throw new IncompleteDownloadError(String(error));
  } finally {
    clearTimeout(timer);
  }
}

async function readError(response: Response): Promise<Error> {
  const isProblem = response.headers.get('Content-Type')?.startsWith('application/problem+json');
  return isProblem
    ? new ApiError((await response.json()) as Schemas['Problem'])
    : new IncompleteDownloadError(`The export request answered status ${response.status}`);
}

function countLines(bytes: Uint8Array): number {
  let lineCount = 0;
  for (
    let index = bytes.indexOf(LINE_FEED);
    index >= 0;
    index = bytes.indexOf(LINE_FEED, index + 1)
  ) {
    lineCount++;
  }
  return lineCount;
}
