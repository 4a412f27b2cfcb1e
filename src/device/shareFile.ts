import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { OutgoingFile } from '@/lib/transfer/files';
import { UserError } from '@/lib/userError';
import { discardFile, SHARING_FOLDER } from './temporaryFiles';

// Android reports back once an app has been chosen, and a mail or drive app reads the file only afterwards.
const ANDROID_GRACE_MS = 2 * 60_000;

/** Offers the file on the share sheet. Neither platform tells whether the user sent it or cancelled. */
export async function shareFile({ name, mimeType, text }: OutgoingFile): Promise<void> {
  // A folder of its own, so that clearing up after an earlier file of this name cannot take this one.
  const file = new File(Paths.cache, SHARING_FOLDER, String(Date.now()), name);
  try {
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  } catch {
    discardFile(file.uri);
    throw new UserError(
      'The file could not be shared. Check that this device has free storage and try again.',
    );
  }
  if (Platform.OS === 'android') setTimeout(() => discardFile(file.uri), ANDROID_GRACE_MS);
  else discardFile(file.uri);
}
