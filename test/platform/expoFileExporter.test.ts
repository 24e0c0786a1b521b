import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { expoFileExporter } from '../../src/platform/expoFileExporter';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareNewFile(fileName, chunks = []) {
  const file = expoFileExporter.createCsvFile(fileName);
  chunks.forEach((text) => file.append(new Uint8Array(Buffer.from(text))));
  await file.share();
  return new File(shareAsync.mock.lastCall[0]);
}

test('the shared file holds every appended chunk', async () => {
  const file = await shareNewFile('pump.csv', ['time\r\n', 'row\r\n']);

  expect(await file.text()).toBe('time\r\nrow\r\n');
});

test('an export removes the file of the previous one', async () => {
  const firstFile = await shareNewFile('first.csv');
  const secondFile = await shareNewFile('second.csv');

  expect([firstFile.exists, secondFile.exists]).toEqual([false, true]);
});
