import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { checkFileSize, UnreadableFileError, type IncomingFile } from '@/lib/transfer/files';
import { discardFile } from './temporaryFiles';

/** Null when the user cancels. Any type can be picked, because providers label a CSV file in many ways. */
export async function pickFile(): Promise<IncomingFile | null> {
  const [picked] = (await getDocumentAsync({ copyToCacheDirectory: false })).assets ?? [];
  if (!picked) return null;
  try {
    checkFileSize(picked.size ?? 0);
    const bytes = await new File(picked.uri).bytes().catch(() => Promise.reject(new UnreadableFileError()));
    return { name: picked.name, bytes };
  } finally {
    // iOS hands over a plain copy. Android hands over the user's own file, which must stay.
    if (Platform.OS === 'ios') discardFile(picked.uri);
  }
}
