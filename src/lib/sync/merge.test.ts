import fc from 'fast-check';
import { valuesOf } from '../vault/record';
import { mergeRecords, resolveRow } from './merge';

// Small ranges make ties common. A stamp names one write, so it also decides the value.
const field = fc
  .tuple(fc.nat(3), fc.nat(2), fc.constantFrom('a', 'b'))
  .map((stamp) => [stamp.join(), ...stamp]);
const anyRecord = fc
  .record({
    version: fc.integer({ min: 3, max: 6 }),
    updatedAt: fc.nat(5),
    deleted: fc.nat(4).map((n) => n === 2),
    fields: fc.dictionary(fc.constantFrom('pin', 'notes', 'unknown'), field),
  })
  .map((record) => ({
    ...record,
    id: 'card',
    kind: 'card',
    fields: record.deleted ? {} : { ...record.fields },
  }));

const contentOf = ({ deleted, fields }) => ({ deleted, fields });
const rowOf = ({ id, version, deleted }, nonce) => ({
  id,
  format: 1,
  version,
  deleted,
  nonce,
  ciphertext: nonce,
});
const forAny = (check) => () =>
  fc.assert(fc.property(anyRecord, anyRecord, anyRecord, check), { seed: 1, numRuns: 500 });

test(
  'merging gives both phones the same record',
  forAny((a, b) => {
    expect(mergeRecords(a, b)).toEqual(mergeRecords(b, a));
  }),
);

test(
  'it does not matter which two of three phones meet first',
  forAny((a, b, c) => {
    expect(contentOf(mergeRecords(mergeRecords(a, b), c))).toEqual(
      contentOf(mergeRecords(a, mergeRecords(b, c))),
    );
  }),
);

test(
  'merging the same record again changes nothing',
  forAny((a, b) => {
    expect(contentOf(mergeRecords(mergeRecords(a, b), b))).toEqual(contentOf(mergeRecords(a, b)));
  }),
);

test(
  'the merged version exceeds both',
  forAny((a, b) => {
    expect(mergeRecords(a, b).version).toBeGreaterThan(Math.max(a.version, b.version));
  }),
);

test(
  'the oldest deletion beats any edit',
  forAny((a) => {
    const deletion = { ...a, version: 1, updatedAt: 0, deleted: true, fields: {} };
    expect(contentOf(mergeRecords(a, deletion))).toEqual({ deleted: true, fields: {} });
  }),
);

test(
  'whichever copy a phone keeps holds the merge, and the server will take it',
  forAny((mine, theirs) => {
    const row = rowOf(theirs, 'theirs');
    const { draft } = resolveRow({ record: mine, row: rowOf(mine, 'mine'), server: null }, row, theirs);
    expect(contentOf(draft.record)).toEqual(contentOf(mergeRecords(mine, theirs)));
    expect(draft.server).toEqual({ nonce: 'theirs', version: theirs.version });
    expect(draft.record.version).toBeGreaterThanOrEqual(
      Math.max(mine.version, theirs.version + (draft.row === row ? 0 : 1)),
    );
  }),
);

test.each([
  ['the higher version, though earlier', ['wins', 3, 100, 'a'], ['loses', 2, 900, 'b']],
  ['the later time at equal versions', ['wins', 2, 900, 'a'], ['loses', 2, 100, 'b']],
  ['the higher write id at equal times', ['wins', 2, 100, 'b'], ['loses', 2, 100, 'a']],
])('a field goes to %s, and other fields are untouched', (_, winner, loser) => {
  const a = { version: 3, fields: { pin: winner, notes: ['old', 1, 0, 'a'] } };
  const b = { version: 9, fields: { pin: loser, notes: ['new', 2, 0, 'b'], colour: ['red', 9, 0, 'b'] } };
  expect(valuesOf(mergeRecords(a, b))).toEqual({ pin: 'wins', notes: 'new', colour: 'red' });
});
