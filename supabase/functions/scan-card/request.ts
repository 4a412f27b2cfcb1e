import { MAX_SCAN_BYTES, MAX_SCAN_PIXELS, type ScanHints } from '../_shared/scanContract.ts';

export class Refusal extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

export const UNREADABLE = new Refusal(415, 'That is not a readable JPEG photo.');
export const TOO_MANY_BYTES = new Refusal(413, `A photo can be at most ${MAX_SCAN_BYTES / 1e6} MB.`);
const TOO_MANY_PIXELS = new Refusal(413, `A photo can have at most ${MAX_SCAN_PIXELS / 1e6} megapixels.`);

export function hintsOf(request: Request): ScanHints {
  const query = new URL(request.url).searchParams;
  const dateOrder = query.get('dateOrder') ?? 'mdy';
  const currency = query.get('currency') ?? 'USD';
  if (dateOrder !== 'dmy' && dateOrder !== 'mdy' && dateOrder !== 'ymd')
    throw new Refusal(400, 'dateOrder must be dmy, mdy or ymd.');
  if (!/^[A-Z]{3}$/.test(currency)) throw new Refusal(400, 'currency must be a code such as USD.');
  return { dateOrder, currency };
}

/** Counts as it reads, since a body need not declare its length. */
async function bodyOf(request: Request): Promise<ArrayBuffer> {
  let size = 0;
  const limit = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, stream) {
      size += chunk.length;
      if (size > MAX_SCAN_BYTES) throw TOO_MANY_BYTES;
      stream.enqueue(chunk);
    },
  });
  return await new Response(request.body?.pipeThrough(limit)).arrayBuffer();
}

const START_OF_IMAGE = 0xffd8;
/** The frame headers of baseline, extended and progressive JPEGs. */
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
/** What may come before the frame header: tables, the restart interval, application data and comments. */
const isPreamble = (marker: number): boolean =>
  [0xc4, 0xdb, 0xdd, 0xfe].includes(marker) || marker >> 4 === 0xe;

/** The size that a JPEG's header declares, or 0 for anything else. */
function declaredPixels(file: DataView): number {
  if (file.byteLength < 2 || file.getUint16(0) !== START_OF_IMAGE) return 0;
  for (
    let at = 2;
    at + 9 <= file.byteLength && file.getUint8(at) === 0xff;
    at += 2 + file.getUint16(at + 2)
  ) {
    const marker = file.getUint8(at + 1);
    if (FRAME_MARKERS.includes(marker)) return file.getUint16(at + 5) * file.getUint16(at + 7);
    if (!isPreamble(marker)) break;
  }
  return 0;
}

/** The request's JPEG, once it is known to be small enough to decode. */
export async function photoOf(request: Request): Promise<ArrayBuffer> {
  const body = await bodyOf(request);
  const pixels = declaredPixels(new DataView(body));
  if (pixels === 0) throw UNREADABLE;
  if (pixels > MAX_SCAN_PIXELS) throw TOO_MANY_PIXELS;
  return body;
}
