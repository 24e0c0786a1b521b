import { ReadableStream } from 'node:stream/web';

/** A file exporter whose one download the test feeds with `send`, `end` and `fail`. */
export function createFakeFileExporter({ status = 200, headers = {}, problem } = {}) {
  let bodyController;
  const body = new ReadableStream({ start: (controller) => void (bodyController = controller) });
  const file = {
    text: '',
    append: (bytes) => void (file.text += Buffer.from(bytes).toString()),
    share: jest.fn(),
    discard: jest.fn(),
  };
  return {
    file,
    send: (text) => bodyController.enqueue(new Uint8Array(Buffer.from(text))),
    end: () => bodyController.close(),
    fail: () => bodyController.error(new Error('Connection reset')),
    createCsvFile: jest.fn(() => file),
    fetchStream: jest.fn(async (request, signal) => {
      signal.addEventListener('abort', () => bodyController.error(new Error('Aborted')));
      const responseHeaders = new Map(Object.entries(headers));
      return {
        ok: status === 200,
        status,
        headers: responseHeaders,
        body,
        json: async () => problem,
      };
    }),
  };
}
