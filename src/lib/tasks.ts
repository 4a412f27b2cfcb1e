export { createQueue } from '../../supabase/functions/_shared/queue';

export function chunk<T>(items: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, i) =>
    items.slice(i * size, (i + 1) * size),
  );
}

export type OnProgress = (done: number, total: number) => void;

const BATCH_SIZE = 100;
const LONGEST_STRETCH_MS = 40;

/** Maps a long list, pausing often enough for the screen to draw and take touches. */
export async function mapInBatches<T, R>(
  items: readonly T[],
  work: (item: T) => R | Promise<R>,
  onProgress?: OnProgress,
): Promise<R[]> {
  const results: R[] = [];
  let resumedAt = performance.now();
  for (const batch of chunk(items, BATCH_SIZE)) {
    if (results.length > 0 && performance.now() - resumedAt > LONGEST_STRETCH_MS) {
      onProgress?.(results.length, items.length);
      await new Promise((resolve) => setTimeout(resolve));
      resumedAt = performance.now();
    }
    results.push(...(await Promise.all(batch.map((item) => work(item)))));
  }
  return results;
}

/** Stops waiting for `work` after `ms` and rejects with the error that `late` makes. */
export function withDeadline<T>(work: PromiseLike<T>, ms: number, late: () => Error): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(late()), ms);
    Promise.resolve(work)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
