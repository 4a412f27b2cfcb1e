import { seededRandom, type Random } from '../../random';

export type Dice = Random & {
  between(low: number, high: number): number;
  /** Fills a pattern: # becomes a digit and * a letter or digit. */
  spell(pattern: string): string;
};

export function diceFrom(seed: number): Dice {
  const random = seededRandom(seed);
  return {
    ...random,
    between: (low, high) => low + (random.below(1e6) / 1e6) * (high - low),
    spell: (pattern) =>
      pattern.replace(/[#*]/g, (slot) =>
        random.pick([...(slot === '#' ? '0123456789' : 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789')]),
      ),
  };
}
