import { Directory, File, Paths } from 'expo-file-system';

/** Where files wait for the share sheet. */
export const SHARING_FOLDER = 'Sharing';

// The others are where the camera and the pickers leave their plain copies, which can show a PIN.
const FOLDERS = [SHARING_FOLDER, 'Camera', 'ImagePicker', 'ImageManipulator', 'DocumentPicker'];

function remove(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch {
    // The next sweep tries again.
  }
}

export function discardFile(uri: string): void {
  remove(new File(uri));
}

/** Deletes whatever a crash left behind. */
export function sweepTemporaryFiles(): void {
  FOLDERS.forEach((folder) => remove(new Directory(Paths.cache, folder)));
}
