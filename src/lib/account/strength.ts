import { ZxcvbnFactory } from '@zxcvbn-ts/core';
import { adjacencyGraphs, dictionary } from '@zxcvbn-ts/language-common';
import { counted } from '../words';
import { passphraseLength, SHORTEST_PASSPHRASE } from './credentialRules';

export type Strength = { level: 0 | 1 | 2 | 3 | 4; advice: string | null };

// Matching slows down sharply with length, and the start of a long passphrase tells enough.
const estimator = new ZxcvbnFactory({
  dictionary,
  graphs: adjacencyGraphs,
  maxLength: 40,
  l33tMaxSubstitutions: 4,
});

/** The bars stand higher than for a website's password, because whoever holds the database can guess without limit. */
export function strengthOf(passphrase: string, email: string): Strength {
  const missing = SHORTEST_PASSPHRASE - passphraseLength(passphrase);
  if (missing > 0)
    return {
      level: 0,
      advice: `${counted(missing, 'more character')} needed. Four unrelated words work well.`,
    };

  const digitsOfGuesses = estimator.check(passphrase.trim(), [
    'spendby',
    'passphrase',
    email,
    ...email.split(/\W/),
  ]).guessesLog10;
  if (digitsOfGuesses < 9)
    return {
      level: 1,
      advice: 'A computer would guess this. Avoid names, dates, repeats and keyboard runs.',
    };
  if (digitsOfGuesses < 13)
    return { level: 2, advice: 'Add another word or two that have nothing to do with each other.' };
  return { level: digitsOfGuesses < 18 ? 3 : 4, advice: null };
}
