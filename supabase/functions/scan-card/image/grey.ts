export type Grey = { pixels: Uint8Array; width: number; height: number };

export type Point = { x: number; y: number };

export function toGrey({ data, width, height }: ImageData): Grey {
  const pixels = new Uint8Array(width * height);
  for (let i = 0; i < pixels.length; i++)
    pixels[i] = (77 * data[4 * i]! + 150 * data[4 * i + 1]! + 29 * data[4 * i + 2]!) >> 8;
  return { pixels, width, height };
}

/** The engines take only RGBA. */
export function toImageData({ pixels, width, height }: Grey): ImageData {
  const rgba = new Uint32Array(pixels.length);
  for (let i = 0; i < pixels.length; i++) rgba[i] = 0xff000000 | (pixels[i]! * 0x010101);
  return { data: new Uint8ClampedArray(rgba.buffer), width, height, colorSpace: 'srgb' };
}

export function rotated({ x, y }: Point, angle: number): Point {
  return { x: x * Math.cos(angle) - y * Math.sin(angle), y: x * Math.sin(angle) + y * Math.cos(angle) };
}

/** A new picture whose every point comes from `source(point)`, which must be affine. Edges extend outwards. */
export function resampled(image: Grey, width: number, height: number, source: (point: Point) => Point): Grey {
  const origin = source({ x: 0.5, y: 0.5 });
  const across = source({ x: 1.5, y: 0.5 });
  const [stepX, stepY] = [across.x - origin.x, across.y - origin.y];
  const { pixels: from, width: stride } = image;
  const [lastX, lastY] = [image.width - 1.001, image.height - 1.001];
  const pixels = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    const start = source({ x: 0.5, y: row + 0.5 });
    for (let column = 0; column < width; column++) {
      const x = Math.max(0, Math.min(lastX, start.x - 0.5 + column * stepX));
      const y = Math.max(0, Math.min(lastY, start.y - 0.5 + column * stepY));
      const at = (y | 0) * stride + (x | 0);
      const part = x - (x | 0);
      const upper = from[at]! + (from[at + 1]! - from[at]!) * part;
      const lower = from[at + stride]! + (from[at + stride + 1]! - from[at + stride]!) * part;
      pixels[row * width + column] = upper + (lower - upper) * (y - (y | 0)) + 0.5;
    }
  }
  return { pixels, width, height };
}

export function shrunkTo(image: Grey, longSide: number): Grey {
  const step = Math.max(image.width, image.height) / longSide;
  if (step <= 1) return image;
  return resampled(image, Math.ceil(image.width / step), Math.ceil(image.height / step), ({ x, y }) => ({
    x: x * step,
    y: y * step,
  }));
}
