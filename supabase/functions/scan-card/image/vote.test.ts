import { DOUBTFUL_BELOW } from '../../_shared/scanContract.ts';
import { vote } from './vote.ts';

/** Words take their places from their characters alone, so reads that differ in spacing still line up. */
function read(text, confidence = 0.85) {
  let right = 0;
  return text
    .split(' ')
    .map((word) => ({ text: word, confidence, left: right, right: (right += word.length) }));
}

const outcome = (...reads) =>
  vote(reads)
    .map(({ text, confidence }) => (confidence < DOUBTFUL_BELOW ? `${text}?` : text))
    .join(' ');

test('a fairly sure read is doubtful until another confirms it', () => {
  expect(outcome(read('PIN 4821'))).toBe('PIN? 4821?');
  expect(outcome(read('PIN 4821'), read('PIN 4821'))).toBe('PIN 4821');
});

test('only the word that the reads dispute is doubtful, however sure each was', () => {
  expect(outcome(read('6035 7188', 0.97), read('6035 7168', 0.96))).toBe('6035 7188?');
});

test('two reads outvote one', () => {
  expect(outcome(read('£25', 0.95), read('€25'), read('€25'))).toBe('€25?');
});

test('spacing and accents are no dispute', () => {
  expect(outcome(read('6035 7188'), read('60357188'))).toBe('6035 7188');
  expect(outcome(read('Café Môwe', 0.95), read('Cafe Möwe'), read('Cafe Möwe'))).toBe('Café Möwe');
});
