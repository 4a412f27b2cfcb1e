export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** The value that this share of the values lie below, or 0 if there are none. */
export function quantile(values: number[], share: number): number {
  return values.toSorted((a, b) => a - b)[Math.floor(values.length * share)] ?? 0;
}

export function median(values: number[]): number {
  return quantile(values, 0.5);
}

/** The items from the highest score down. Equals keep their order. */
export function ranked<T>(items: T[], score: (item: T) => number): T[] {
  return items
    .map((item) => ({ item, score: score(item) }))
    .sort((a, b) => b.score - a.score)
    .map(({ item }) => item);
}

/** How many times larger the larger of two sizes is. */
export function ratio(a: number, b: number): number {
  return a > b ? a / b : b / a;
}
