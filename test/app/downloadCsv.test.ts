import { downloadCsv, IncompleteDownloadError } from '../../src/app/downloadCsv';
import { createFakeFileExporter } from '../support/fakeFileExporter';

afterEach(() => jest.useRealTimers());

test('a download that stalls for 30 s fails', async () => {
  jest.useFakeTimers();
  const download = downloadCsv({
    exporter: createFakeFileExporter(),
    request: { url: 'https://api.example.com/history.csv', headers: {} },
    fileName: 'history.csv',
    controller: new AbortController(),
    onProgress: jest.fn(),
  }).catch((error) => error);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(await download).toBeInstanceOf(IncompleteDownloadError);
});
