import { createVaultKey } from './keys';
import { edited, tombstoneOf } from './record';
import { createRecordCipher } from './recordCipher';

const key = createVaultKey(crypto, crypto.randomUUID());
const recordWith = (set) => edited(undefined, { id: 'card-1', kind: 'card', set }, 1000, 'write');
const record = recordWith({ retailer: 'Bücher 📚', pin: '0042', halfAnEmoji: '\ud83d' });
let cipher;
let row;

beforeAll(async () => {
  cipher = await createRecordCipher(crypto, key);
  row = await cipher.seal(record);
});

test('a row opens to its record and shows nothing of it', async () => {
  expect(await cipher.open(row)).toEqual(record);
  expect(Object.keys(row)).toEqual(['id', 'format', 'version', 'deleted', 'nonce', 'ciphertext']);
  expect(Buffer.from(row.ciphertext, 'base64').toString()).not.toMatch(/Bücher|retailer/);
});

test.each([
  { id: 'card-2' },
  { version: 2 },
  { deleted: true },
  { format: 2 },
  { format: 0 },
  { nonce: 'AAAAAAAAAAAAAAAA' },
  { nonce: '' },
  { ciphertext: '' },
  { ciphertext: 'not base64!' },
])('a row changed to %j does not open', async (change) => {
  expect(await cipher.open({ ...row, ...change })).toBeNull();
});

test.each(['userId', 'keyId', 'secret'])('a row does not open under another %s', async (name) => {
  const other = await createRecordCipher(crypto, { ...key, [name]: createVaultKey(crypto, 'someone')[name] });
  expect(await other.open(row)).toBeNull();
});

test('length tells neither a short note from a long one nor a deletion from either', async () => {
  const records = [
    recordWith({ notes: '' }),
    recordWith({ notes: 'n'.repeat(400) }),
    tombstoneOf(record, 2000),
  ];
  for (const { ciphertext } of await Promise.all(records.map(cipher.seal))) {
    expect(Buffer.from(ciphertext, 'base64')).toHaveLength(512 + 16);
  }
});
