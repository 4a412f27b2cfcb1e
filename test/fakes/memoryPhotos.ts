import { ServerError } from '@/lib/serverError';

export function memoryPhotoCache() {
  const files = new Map();
  return {
    files,
    ids: async () => [...files.keys()],
    read: async (id) => files.get(id) ?? null,
    write: async (id, box) => void files.set(id, box),
    remove: async (id) => void files.delete(id),
    clear: async () => files.clear(),
  };
}

/** An account's folder in Storage. It counts its requests, and turns down those about an id in `refusing`. */
export function memoryBucket() {
  const objects = new Map();
  const request =
    (answer) =>
    async (id, ...rest) => {
      bucket.requests++;
      if (bucket.refusing.has(String(id))) throw new ServerError('failed');
      return answer(id, ...rest);
    };
  const bucket = {
    objects,
    requests: 0,
    refusing: new Set(),
    upload: request((id, box) => void objects.set(id, box.slice())),
    download: request((id) => objects.get(id)?.slice() ?? null),
    remove: request((ids) => ids.forEach((id) => objects.delete(id))),
  };
  return bucket;
}
