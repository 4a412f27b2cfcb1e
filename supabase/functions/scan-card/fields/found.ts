export type Found<T> = { value: T; confidence: number };

/** The most that a field gets when something other than the read itself casts doubt on it. */
export const IN_DOUBT = 0.45;

export function found<T>(value: T, confidence: number, isInDoubt: boolean): Found<T> {
  return { value, confidence: isInDoubt ? Math.min(confidence, IN_DOUBT) : confidence };
}
