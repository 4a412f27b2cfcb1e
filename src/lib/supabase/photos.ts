import type { PhotoBucket } from '../photos/places';
import { ServerError } from '../serverError';
import { chunk } from '../tasks';
import type { Bytes } from '../vault/crypto';
import type { Server } from './client';
import { inTime, requireSession } from './request';

type Bucket = ReturnType<Server['storage']['from']>;

const TRANSFER_DEADLINE_MS = 90_000;
const MOST_PER_REMOVAL = 1000;

function failureOf({ status }: { status?: number }): ServerError {
  return new ServerError(status === undefined ? 'unreachable' : 'failed');
}

// React Native's Blob cannot give its bytes, and its Response cannot wrap a stream.
async function bytesOf(stream: ReadableStream<Bytes>): Promise<Bytes> {
  const reader = stream.getReader();
  const pieces: Bytes[] = [];
  for (let read = await reader.read(); !read.done; read = await reader.read()) pieces.push(read.value);
  const whole = new Uint8Array(pieces.reduce((sum, piece) => sum + piece.length, 0));
  let filled = 0;
  for (const piece of pieces) {
    whole.set(piece, filled);
    filled += piece.length;
  }
  return whole;
}

export function photoBucket(server: Server, userId: string): PhotoBucket {
  const pathOf = (id: string): string => `${userId}/${id}`;
  async function asUser<T>(request: (bucket: Bucket) => PromiseLike<T>): Promise<T> {
    await requireSession(server, userId);
    return inTime(request(server.storage.from('photos')), TRANSFER_DEADLINE_MS);
  }

  return {
    async upload(id, box) {
      const options = { contentType: 'application/octet-stream', upsert: true };
      const { error } = await asUser((bucket) =>
        bucket.upload(pathOf(id), new Uint8Array(box).buffer, options),
      );
      if (error) throw failureOf(error);
    },
    download: (id) =>
      asUser(async (bucket) => {
        const { data, error } = await bucket.download(pathOf(id), {}, { cache: 'no-store' }).asStream();
        if (error?.statusCode === '404') return null;
        if (error) throw failureOf(error);
        return bytesOf(data).catch(() => Promise.reject(new ServerError('unreachable')));
      }),
    async remove(ids) {
      for (const paths of chunk(ids.map(pathOf), MOST_PER_REMOVAL)) {
        const { error } = await asUser((bucket) => bucket.remove(paths));
        if (error) throw failureOf(error);
      }
    },
  };
}
