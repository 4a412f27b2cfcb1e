import { readServerSettings } from '../supabase/settings';
import { codeIn, newPassphraseRules, passwordRule } from './credentialRules';
import { strengthOf } from './strength';

test.each([
  ['123456789', false],
  ['  123456789  ', false],
  ['🎁🎁🎁🎁🎁', false],
  ['1234567890', true],
])('the passphrase %j', (passphrase, accepted) => {
  expect(newPassphraseRules.safeParse({ passphrase, repeated: passphrase }).success).toBe(accepted);
});

test.each([
  ['short', 0],
  ['password1234', 1],
  ['aaaaaaaaaaaaaaaaaaaaaaaa', 1],
  ['qwertyuiop12', 1],
  ['ada.lovelace@example.com', 1],
  ['otter violin maple crater', 4],
])('%j has strength %i', (passphrase, level) => {
  expect(strengthOf(passphrase, 'ada.lovelace@example.com').level).toBe(level);
});

test('a code is found in whatever was pasted', () => {
  expect(['482 913', 'Your code is 48291307. It lasts 15 minutes.', '48'].map(codeIn)).toEqual([
    '482913',
    '48291307',
    '48',
  ]);
});

test('a password is measured in bytes, as Auth measures it', () => {
  const accepted = ['a'.repeat(72), 'a'.repeat(73), 'я'.repeat(36), 'я'.repeat(37)].map(
    (password) => passwordRule.safeParse(password).success,
  );
  expect(accepted).toEqual([true, false, true, false]);
});

test('the server settings need an address and a key', () => {
  expect(readServerSettings('http://127.0.0.1:54321', 'key')).toEqual({
    url: 'http://127.0.0.1:54321',
    anonKey: 'key',
  });
  expect([
    readServerSettings(undefined, 'key'),
    readServerSettings('example.com', 'key'),
    readServerSettings('https://example.com', ' '),
  ]).toEqual([null, null, null]);
});
