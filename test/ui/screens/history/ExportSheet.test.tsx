import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { ExportSheet } from '../../../../src/ui/screens/history/ExportSheet';
import { createFakeFileExporter } from '../../../support/fakeFileExporter';
import { renderComponent } from '../../../support/render';

const EXPORT = { name: 'Export and share' };

async function startExport(response) {
  const fileExporter = createFakeFileExporter(response);
  const range = { from: '2026-05-01', to: '2026-05-31' };
  await renderComponent(
    <ExportSheet deviceId="pump-1" subjectName="Pümp 1/2" range={range} onClose={jest.fn()} />,
    { services: { fileExporter } },
  );
  await userEvent.press(await screen.findByRole('button', EXPORT));
  return fileExporter;
}

test('a complete export is shared without its terminator', async () => {
  const { send, file } = await startExport();

  await act(async () => ['time\r\n', 'row\r\n\0'].forEach(send));

  await waitFor(() => expect(file.share).toHaveBeenCalled());
  expect(file.text).toBe('time\r\nrow\r\n');
});

test('the request and the file name follow the device and the days', async () => {
  const { fetchStream, createCsvFile } = await startExport();

  expect(fetchStream.mock.calls[0][0].url).toContain(
    '/devices/pump-1/history.csv?from=2026-05-01&to=2026-05-31',
  );
  expect(createCsvFile).toHaveBeenCalledWith('Pümp-1-2_2026-05-01_2026-05-31.csv');
});

test('progress counts the rows against the estimate', async () => {
  const { send } = await startExport({ headers: { 'X-Estimated-Row-Count': '8' } });

  await act(async () => send('time\r\nrow\r\nrow\r\n'));

  const progressBar = await screen.findByRole('progressbar', { name: '2 rows so far' });
  expect(progressBar).toHaveAccessibilityValue({ now: 25 });
});

test.each(['end', 'fail'])(
  'a download that is cut short (%s) is deleted, not shared',
  async (ending) => {
    const exporter = await startExport();

    await act(async () => exporter.send('time\r\nrow\r\n'));
    await act(async () => exporter[ending]());

    expect(await screen.findByText(/The export was interrupted/)).toBeOnTheScreen();
    expect(exporter.file.discard).toHaveBeenCalled();
    expect(exporter.file.share).not.toHaveBeenCalled();
  },
);

test('cancelling deletes the file and shows no error', async () => {
  const { file } = await startExport();

  await userEvent.press(await screen.findByRole('button', { name: 'Cancel' }));

  await waitFor(() => expect(file.discard).toHaveBeenCalled());
  expect(screen.getByRole('button', EXPORT)).toBeEnabled();
  expect(screen.queryByText(/interrupted/)).toBeNull();
});

test('a refusal is shown in words', async () => {
  await startExport({
    status: 422,
    headers: { 'Content-Type': 'application/problem+json' },
    problem: { code: 'export_too_large', status: 422, detail: '' },
  });

  expect(await screen.findByText(/too much for one file/)).toBeOnTheScreen();
});

test('a full disk is reported', async () => {
  const { send, file } = await startExport();
  file.append = () => {
    throw new Error('No space left on device');
  };

  await act(async () => send('time\r\n'));

  expect(await screen.findByText(/Check the phone's free space/)).toBeOnTheScreen();
});
