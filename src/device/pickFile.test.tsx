import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { MAX_FILE_BYTES } from '@/lib/transfer/files';
import { pickFile } from './pickFile';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function offer(size) {
  const file = new File(Paths.document, 'cards.csv');
  file.write('a,b');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri, name: file.name, size }] });
  return file;
}

test('reads the file, and deletes the copy that iOS makes but never the user’s own', async () => {
  const file = offer(3);
  const { name, bytes } = await pickFile();
  expect([name, ...bytes]).toEqual(['cards.csv', 97, 44, 98]);
  expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: false });
  expect(file.exists).toBe(Platform.OS === 'android');
});

test('refuses a file by its stated size', async () => {
  const file = offer(MAX_FILE_BYTES + 1);
  await expect(pickFile()).rejects.toThrow('more than 20 MB');
  expect(file.exists).toBe(Platform.OS === 'android');
});

test('a file that cannot be read is put in words', async () => {
  offer(3).delete();
  await expect(pickFile()).rejects.toThrow('could not be read');
});
