import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import type { Size } from '@/lib/cards/barcodeShape';
import { shrink } from '@/lib/photos/shrink';
import { UserError } from '@/lib/userError';
import type { Bytes } from '@/lib/vault/crypto';
import { loadPicture } from './picture';
import { discardFile } from './temporaryFiles';

/** Gives a shrunk JPEG, or null if the user backs out. */
export type PhotoSource = () => Promise<Bytes | null>;

const notAPicture = (): Promise<never> =>
  Promise.reject(
    new UserError('That file could not be opened as a picture. Choose a photo or a screenshot.'),
  );

/** Shrinks the plain file that a camera or picker left, and deletes it. */
export async function takeInPhoto(uri: string, viewfinder?: Size): Promise<Bytes> {
  try {
    const picture = await loadPicture(uri).catch(notAPicture);
    return await shrink(picture, viewfinder).finally(picture.release);
  } finally {
    discardFile(uri);
  }
}

/** The system's picker hands over a copy of the one photo chosen, and so needs no permission. */
export const fromLibrary: PhotoSource = async () => {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' }).catch(notAPicture);
  return assets?.[0] ? takeInPhoto(assets[0].uri) : null;
};

export const fromSystemCamera: PhotoSource = async () => {
  if (!(await requestCameraPermissionsAsync()).granted)
    throw new UserError('The camera is turned off for Spendby. Allow it in Settings, or choose a photo.');
  const { assets } = await launchCameraAsync({ mediaTypes: 'images' }).catch(() =>
    Promise.reject(new UserError('The camera could not be opened. Choose a photo instead.')),
  );
  return assets?.[0] ? takeInPhoto(assets[0].uri) : null;
};
