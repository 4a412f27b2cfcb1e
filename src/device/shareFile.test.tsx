import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { shareFile } from './shareFile';
import { sweepTemporaryFiles } from './temporaryFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const CSV = { name: 'cards.csv', mimeType: 'text/csv', text: 'Café,0042' };
const sharedFile = () => new File(shareAsync.mock.lastCall[0]);

test('shares the file under its name, and deletes it once the platform has read it', async () => {
  let offered;
  shareAsync.mockImplementationOnce(async (_, { mimeType }) => {
    offered = { name: sharedFile().name, mimeType, text: sharedFile().textSync() };
  });
  await shareFile(CSV);
  expect(offered).toEqual(CSV);
  expect(sharedFile().exists).toBe(Platform.OS === 'android');
  jest.runOnlyPendingTimers();
  expect(sharedFile().exists).toBe(false);
});

test('the next launch deletes a file that the app had no time to', async () => {
  await shareFile(CSV);
  sweepTemporaryFiles();
  expect(sharedFile().exists).toBe(false);
});

test('a failure is put in words and leaves no file', async () => {
  shareAsync.mockRejectedValueOnce(new Error('No activity'));
  await expect(shareFile(CSV)).rejects.toThrow('could not be shared');
  expect(sharedFile().exists).toBe(false);
});
