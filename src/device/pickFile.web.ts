import { getDocumentAsync } from 'expo-document-picker';
import { checkFileSize, UnreadableFileError, type IncomingFile } from '@/lib/transfer/files';
import { discardFile } from './temporaryFiles';

export async function pickFile(): Promise<IncomingFile | null> {
  const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!picked?.file) return null;
  discardFile(picked.uri);
  checkFileSize(picked.file.size);
  const buffer = await picked.file.arrayBuffer().catch(() => Promise.reject(new UnreadableFileError()));
  return { name: picked.name, bytes: new Uint8Array(buffer) };
}
