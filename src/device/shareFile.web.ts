import type { OutgoingFile } from '@/lib/transfer/files';
import { discardFile } from './temporaryFiles';

// Safari reads the address only once the user has allowed the download.
const GRACE_MS = 60_000;

export async function shareFile({ name, mimeType, text }: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => discardFile(link.href), GRACE_MS);
}
