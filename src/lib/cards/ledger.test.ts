import fc from 'fast-check';
import { ENTRY_KINDS, foldLedger, nextEntryTime } from './ledger';

const initial = (amountMinor) => ({ kind: 'initial', amountMinor });
const spend = (amountMinor) => ({ kind: 'spend', amountMinor });
const set = (replacedMinor, amountMinor, currency = 'USD') => ({
  kind: 'set',
  amountMinor,
  replacedMinor,
  currency,
});
const inOrder = (entries) =>
  entries.map((entry, at) => ({
    id: `e${at}`,
    at,
    currency: 'USD',
    note: null,
    replacedMinor: null,
    ...entry,
  }));

test.each([
  ['no entries', [], null, false],
  ['two spends', [initial(50), spend(20), spend(10)], 20, false],
  ['spending it all', [initial(50), spend(50)], 0, false],
  ['a Set, then a spend', [initial(50), set(50, 80), spend(5)], 75, false],
  ['spends that together overdraw', [initial(50), spend(40), spend(30)], 0, true],
  ['a Set that missed a spend', [initial(50), spend(20), set(50, 45)], 45, true],
  ['a spend after such a Set', [initial(50), spend(20), set(50, 45), spend(5)], 40, true],
  ['two first balances', [initial(50), initial(40)], 40, true],
  ['a spend with no balance before it', [spend(20)], null, true],
  [
    'a spend in the old currency',
    [initial(50), set(50, 40, 'EUR'), spend(10), set(40, 40, 'EUR'), spend(10)],
    40,
    true,
  ],
  ['a Set that settles the doubt', [initial(50), spend(40), spend(30), set(0, 5)], 5, false],
])('%s', (_, entries, balanceMinor, needsBalanceCheck) => {
  const currency = entries.findLast(({ kind }) => kind === 'set')?.currency ?? 'USD';
  const ledger = foldLedger(inOrder(entries), currency);
  expect(ledger).toMatchObject({ balanceMinor, needsBalanceCheck });
  expect(ledger.history).toHaveLength(entries.length);
});

test('each row of the history has the balance after it', () => {
  const { history } = foldLedger(inOrder([initial(50), spend(20), set(30, 70), spend(1)]), 'USD');
  expect(history.map(({ balanceAfterMinor }) => balanceAfterMinor)).toEqual([50, 30, 70, 69]);
});

test('a balance is never relabelled with a currency that it was not written in', () => {
  expect(foldLedger(inOrder([initial(50)]), 'JPY')).toMatchObject({
    currency: 'USD',
    needsBalanceCheck: true,
  });
});

test('the order of arrival never matters, even among equal times, and no balance is negative', () => {
  const entry = fc.record({
    kind: fc.constantFrom(...ENTRY_KINDS),
    amountMinor: fc.nat(100),
    currency: fc.constantFrom('USD', 'EUR'),
    at: fc.nat(3),
  });
  const twoOrders = fc
    .array(entry)
    .map(inOrder)
    .chain((entries) =>
      fc.tuple(fc.constant(entries), fc.shuffledSubarray(entries, { minLength: entries.length })),
    );
  const property = fc.property(twoOrders, ([entries, shuffled]) => {
    const ledger = foldLedger(entries, 'USD');
    expect(foldLedger(shuffled, 'USD')).toEqual(ledger);
    expect(ledger.history.filter(({ balanceAfterMinor }) => balanceAfterMinor < 0)).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a new entry takes the time of the clock, unless the history is already past it', () => {
  const history = inOrder([{ ...initial(50), at: 500 }]);
  expect([nextEntryTime([], 100), nextEntryTime(history, 900), nextEntryTime(history, 100)]).toEqual([
    100, 900, 501,
  ]);
});
