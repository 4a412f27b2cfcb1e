import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import type { Picture } from '@/lib/photos/shrink';
import { fromBase64 } from '@/lib/vault/crypto';
import { discardFile } from './temporaryFiles';

function rendered(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}

export async function loadPicture(uri: string): Promise<Picture> {
  const image = await rendered(ImageManipulator.manipulate(uri));
  return {
    width: image.width,
    height: image.height,
    async toJpeg(area, size, compress) {
      const small = await rendered(ImageManipulator.manipulate(image).crop(area).resize(size));
      const saved = await small
        .saveAsync({ format: SaveFormat.JPEG, compress, base64: true })
        .finally(() => small.release());
      discardFile(saved.uri);
      return fromBase64(saved.base64 ?? '');
    },
    release: () => image.release(),
  };
}
