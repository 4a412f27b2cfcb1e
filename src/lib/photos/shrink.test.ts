import fc from 'fast-check';
import { MAX_SCAN_PIXELS } from '../scan/contract';
import { MAX_PHOTO_BYTES, shrink } from './shrink';

const PHONE = { width: 390, height: 844 };

async function drawn(width, height, viewfinder) {
  const toJpeg = jest.fn(async () => new Uint8Array(1));
  await shrink({ width, height, toJpeg }, viewfinder);
  const [area, size] = toJpeg.mock.lastCall;
  return { area, size };
}

test.each([
  ['a camera’s photo', 4032, 3024, 1600, 1200],
  ['a screenshot', 1170, 2532, 739, 1600],
  ['a long screenshot', 1080, 6000, 720, 4000],
  ['a small picture', 640, 480, 640, 480],
])('%s of %i×%i becomes %i×%i', async (_, fromWidth, fromHeight, width, height) => {
  expect((await drawn(fromWidth, fromHeight)).size).toEqual({ width, height });
});

test('a shot is cut to the width of the viewfinder, however the phone was held', async () => {
  expect((await drawn(3024, 4032, PHONE)).area).toEqual({
    originX: 580,
    originY: 618,
    width: 1863,
    height: 2795,
  });
  expect((await drawn(4032, 3024, PHONE)).area).toEqual({
    originX: 618,
    originY: 580,
    width: 2795,
    height: 1863,
  });
});

test('any picture is cut inside its edges and fits the scan limit', async () => {
  const side = fc.integer({ min: 1, max: 30_000 });
  const property = fc.asyncProperty(
    side,
    side,
    fc.constantFrom(PHONE, undefined),
    async (width, height, viewfinder) => {
      const { area, size } = await drawn(width, height, viewfinder);
      const margins = [
        area.originX,
        area.originY,
        width - area.originX - area.width,
        height - area.originY - area.height,
      ];
      expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
      expect(size.width * size.height).toBeGreaterThan(0);
      expect(size.width * size.height).toBeLessThanOrEqual(MAX_SCAN_PIXELS);
    },
  );
  await fc.assert(property, { seed: 6 });
});

test('quality is lowered until the photo fits, and one that never does is refused', async () => {
  const picture = (bytesAt) => ({
    ...PHONE,
    toJpeg: async (_, __, quality) => ({ length: bytesAt(quality), quality }),
  });
  expect(await shrink(picture((quality) => quality * 1.5 * MAX_PHOTO_BYTES))).toMatchObject({ quality: 0.6 });
  await expect(shrink(picture(() => MAX_PHOTO_BYTES + 1))).rejects.toThrow('cannot be shrunk');
});
