import type { Box } from '../box.ts';

/** Part of a row of pixels. `right` is just past its end. */
export type Run = { y: number; left: number; right: number };

/** Pixels that touch one another. */
export type Blob = Box & { runs: Run[]; area: number };

/** Joins runs, given in reading order, into blobs. */
export function blobsOf(runs: Run[]): Blob[] {
  const parents = new Int32Array(runs.length).map((_, i) => i);
  const rootOf = (i: number): number => {
    while (parents[i] !== i) i = parents[i] = parents[parents[i]!]!;
    return i;
  };

  let above = 0;
  runs.forEach(({ y, left, right }, i) => {
    while (runs[above]!.y < y - 1 || (runs[above]!.y < y && runs[above]!.right < left)) above++;
    for (let j = above; runs[j]!.y < y && runs[j]!.left <= right; j++) parents[rootOf(i)] = rootOf(j);
  });

  const blobs = new Map<number, Blob>();
  runs.forEach((run, i) => {
    const root = rootOf(i);
    let blob = blobs.get(root);
    if (!blob)
      blobs.set(root, (blob = { left: run.left, top: run.y, right: 0, bottom: 0, runs: [], area: 0 }));
    blob.left = Math.min(blob.left, run.left);
    blob.right = Math.max(blob.right, run.right);
    blob.bottom = run.y + 1;
    blob.area += run.right - run.left;
    blob.runs.push(run);
  });
  return [...blobs.values()];
}
