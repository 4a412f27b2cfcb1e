import { createVaultKey, isMadeWith, unwrapVaultKey, wrapVaultKey } from './keys';

const PASSPHRASE = 'caf\u00e9 au lait, no sugar';
const key = createVaultKey(crypto, crypto.randomUUID());
let profile;

beforeAll(async () => {
  profile = await wrapVaultKey(crypto, key, PASSPHRASE);
});
afterEach(() => jest.restoreAllMocks());

test.each([
  ['as it was typed', PASSPHRASE],
  ['with the spaces that a keyboard adds', ` ${PASSPHRASE} \n`],
  ['with its accent as a separate character', 'cafe\u0301 au lait, no sugar'],
])('the passphrase opens the vault %s', async (_, typed) => {
  expect(await unwrapVaultKey(crypto, profile, typed)).toEqual(key);
});

test.each(['Caf\u00e9 au lait, no sugar', 'cafe au lait, no sugar', 'caf\u00e9  au lait, no sugar', ''])(
  '"%s" is the wrong passphrase',
  async (typed) => {
    expect(await unwrapVaultKey(crypto, profile, typed)).toBe('wrong-passphrase');
  },
);

test('a new passphrase protects the same 256-bit key under a new salt', async () => {
  const changed = await wrapVaultKey(crypto, key, 'another passphrase');
  expect(Buffer.from(key.secret, 'base64')).toHaveLength(32);
  expect(changed.keySalt).not.toBe(profile.keySalt);
  expect(await unwrapVaultKey(crypto, changed, 'another passphrase')).toEqual(key);
  expect(await unwrapVaultKey(crypto, changed, PASSPHRASE)).toBe('wrong-passphrase');
});

test('the key check, whose plaintext is public, cannot be passed off as the vault key', async () => {
  expect(await unwrapVaultKey(crypto, { ...profile, wrappedKey: profile.keyCheck }, PASSPHRASE)).toBe(
    'damaged',
  );
});

test.each(['userId', 'keyId'])('a profile does not open under another %s', async (name) => {
  const moved = { ...profile, [name]: crypto.randomUUID() };
  expect(await unwrapVaultKey(crypto, moved, PASSPHRASE)).toBe('wrong-passphrase');
});

test('the proof holds only for the vault key that made the profile, and for all of its values', async () => {
  const changed = await wrapVaultKey(crypto, key, 'another passphrase');
  expect(await isMadeWith(crypto, changed, key)).toBe(true);
  expect(await isMadeWith(crypto, changed, { ...key, secret: createVaultKey(crypto, '').secret })).toBe(
    false,
  );
  for (const name of ['keySalt', 'keyCheck', 'wrappedKey', 'keyProof']) {
    expect(await isMadeWith(crypto, { ...changed, [name]: profile[name] }, key)).toBe(false);
    expect(await isMadeWith(crypto, { ...changed, [name]: '' }, key)).toBe(false);
  }
});

describe('the self-test stops a device that', () => {
  const alter = (method, changes) => {
    const real = crypto.subtle[method].bind(crypto.subtle);
    jest
      .spyOn(crypto.subtle, method)
      .mockImplementation((algorithm, ...rest) => real({ ...algorithm, ...changes }, ...rest));
  };
  const alterGcm = (changes) => ['encrypt', 'decrypt'].forEach((method) => alter(method, changes));

  test.each([
    ['derives with another hash', () => alter('deriveBits', { hash: 'SHA-1' })],
    ['ignores the iteration count', () => alter('deriveBits', { iterations: 1 })],
    ['ignores associated data', () => alterGcm({ additionalData: undefined })],
    ['shortens the tag', () => alterGcm({ tagLength: 96 })],
    ['has no randomness', () => jest.spyOn(crypto, 'getRandomValues').mockImplementation((bytes) => bytes)],
  ])('%s', async (_, breakDevice) => {
    breakDevice();
    await expect(wrapVaultKey(crypto, key, PASSPHRASE)).rejects.toThrow('self-test');
    await expect(unwrapVaultKey(crypto, profile, PASSPHRASE)).rejects.toThrow('self-test');
  });
});
