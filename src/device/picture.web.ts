import { palettes } from '@/constants/theme';
import type { Picture } from '@/lib/photos/shrink';

// In a browser expo-image-manipulator resizes pixel by pixel in JavaScript, which freezes the page.
export async function loadPicture(uri: string): Promise<Picture> {
  const image = await createImageBitmap(await (await fetch(uri)).blob());
  return {
    width: image.width,
    height: image.height,
    async toJpeg(area, { width, height }, quality) {
      const canvas = new OffscreenCanvas(width, height);
      const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
      // Whatever is transparent would turn black, like the text on it.
      pen.fillStyle = palettes.light.paper;
      pen.fillRect(0, 0, width, height);
      pen.imageSmoothingQuality = 'high';
      pen.drawImage(image, area.originX, area.originY, area.width, area.height, 0, 0, width, height);
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      return new Uint8Array(await jpeg.arrayBuffer());
    },
    release: () => image.close(),
  };
}
