import { Readable } from 'node:stream';
import { Problem } from '../http/problem.js';

/** Each export uses one report connection at a time; the rest stay free for charts and logs. */
const MAX_EXPORT_COUNT = 4;
const MAX_EXPORT_COUNT_PER_USER = 2;
const IDLE_TIMEOUT_MS = 60_000;
const RETRY_AFTER_SEC = 30;

interface ExportLimiter {
  /** Counts the export from now until its stream closes. Throws `too_many_exports` at the limit. */
  startExport<Prepared extends { chunks: AsyncIterable<string> }>(
    userId: string,
    prepare: () => Promise<Prepared>,
  ): Promise<Prepared & { stream: Readable }>;
}

export function createExportLimiter(): ExportLimiter {
  const activeExports = new Set<{ userId: string }>();
  return {
    async startExport(userId, prepare) {
      const userExportCount = [...activeExports].filter((other) => other.userId === userId).length;
      if (activeExports.size >= MAX_EXPORT_COUNT || userExportCount >= MAX_EXPORT_COUNT_PER_USER) {
        throw new Problem('too_many_exports', { params: { retryAfterSec: RETRY_AFTER_SEC } });
      }
      const activeExport = { userId };
      activeExports.add(activeExport);
      try {
        const prepared = await prepare();
        const stream = createStreamWithIdleTimeout(prepared.chunks);
        stream.once('close', () => activeExports.delete(activeExport));
        return { ...prepared, stream };
      } catch (error) {
        activeExports.delete(activeExport);
        throw error;
      }
    },
  };
}

/** The stream is destroyed when its consumer takes no chunk for `IDLE_TIMEOUT_MS`. */
function createStreamWithIdleTimeout(chunks: AsyncIterable<string>): Readable {
  const timer = setTimeout(() => stream.destroy(), IDLE_TIMEOUT_MS);
  async function* refreshTimerOnChunk(): AsyncGenerator<string> {
    for await (const chunk of chunks) {
      timer.refresh();
      yield chunk;
    }
  }
  const stream = Readable.from(refreshTimerOnChunk(), { objectMode: false });
  return stream.once('close', () => clearTimeout(timer));
}
