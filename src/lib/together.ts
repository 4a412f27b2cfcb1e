/** One function that ends all of these subscriptions. */
export function together(...stops: (() => void)[]): () => void {
  return () => stops.forEach((stop) => stop());
}
