import { readFileSync } from 'node:fs';
import { MAX_SCAN_BYTES } from '../_shared/scanContract.ts';
import { hintsOf, photoOf } from './request.ts';

const PHOTO = readFileSync('test/fixtures/scan/table.jpg');

const request = (body, query = '') =>
  new Request(`http://localhost/scan-card${query}`, { method: 'POST', body });

function claiming(width, height) {
  const photo = Buffer.from(PHOTO);
  const frame = photo.indexOf(Buffer.from([0xff, 0xc0]));
  photo.writeUInt16BE(height, frame + 5);
  photo.writeUInt16BE(width, frame + 7);
  return photo;
}

test('takes a JPEG right up to both limits', async () => {
  const photo = await photoOf(request(Buffer.concat([claiming(2000, 2000)], MAX_SCAN_BYTES)));
  expect(photo.byteLength).toBe(MAX_SCAN_BYTES);
});

test.each([
  ['no body', undefined, 415],
  ['a PNG', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), 415],
  ['a JPEG cut off in its header', PHOTO.subarray(0, 40), 415],
  ['a byte too many', Buffer.concat([PHOTO], MAX_SCAN_BYTES + 1), 413],
  ['a small file of too many pixels', claiming(2001, 2000), 413],
])('refuses %s', (_, body, status) => expect(photoOf(request(body))).rejects.toMatchObject({ status }));

test('reads the hints, and names one that is wrong', () => {
  expect(hintsOf(request(null, '?dateOrder=dmy&currency=EUR'))).toEqual({
    dateOrder: 'dmy',
    currency: 'EUR',
  });
  expect(() => hintsOf(request(null, '?dateOrder=dym'))).toThrow('dateOrder');
  expect(() => hintsOf(request(null, '?currency=euro'))).toThrow('currency');
});
