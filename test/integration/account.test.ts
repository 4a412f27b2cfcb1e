import {
  endSessions,
  hasPassword,
  sendCode,
  setPassword,
  verifyCode,
  verifyPassword,
} from '@/lib/supabase/auth';
import { connect } from '@/lib/supabase/client';
import { createProfile, fetchProfile, replaceProfile } from '@/lib/supabase/profiles';
import { createVaultKey, unwrapVaultKey, wrapVaultKey } from '@/lib/vault/keys';
import { sampleCard } from '../../dev/accounts/localWallet';
import { createAccount, newLogin } from '../../dev/accounts/testAccount';
import { testServer } from '../../dev/supabase/localServer';
import { codeSentBy } from '../../dev/supabase/mail';

const local = testServer();
const askForCode = (server, email) => codeSentBy(local, email, () => sendCode(server, email));

afterEach(() => jest.restoreAllMocks());

test('of two phones racing to create the vault, one wins and the other unlocks it', async () => {
  const { email, password, passphrase } = newLogin();
  const phones = [connect(local), connect(local)];
  const { userId } = await verifyCode(phones[0], email, await askForCode(phones[0], email));
  await setPassword(phones[0], password);
  await verifyPassword(phones[1], email, password);
  expect(await fetchProfile(phones[1], userId)).toBeNull();

  const keys = phones.map(() => createVaultKey(crypto, userId));
  const profiles = await Promise.all(keys.map((key) => wrapVaultKey(crypto, key, passphrase)));
  const created = await Promise.all(phones.map((server, i) => createProfile(server, profiles[i])));
  expect([...created].sort()).toEqual([false, true]);
  const stored = await fetchProfile(phones[created.indexOf(false)], userId);
  expect(await unwrapVaultKey(crypto, stored, passphrase)).toEqual(keys[created.indexOf(true)]);
});

test('of two passphrase changes at once, one holds and opens the same cards', async () => {
  const { server, key, passphrase, phone } = await createAccount(local, [sampleCard()]);
  const current = await fetchProfile(server, key.userId);
  const choices = ['first new passphrase', 'second new passphrase'];
  const profiles = await Promise.all(choices.map((choice) => wrapVaultKey(crypto, key, choice)));
  const replaced = await Promise.all(profiles.map((next) => replaceProfile(server, current, next)));
  expect([...replaced].sort()).toEqual([false, true]);

  const stored = await fetchProfile(server, key.userId);
  expect(await unwrapVaultKey(crypto, stored, passphrase)).toBe('wrong-passphrase');
  const newcomer = await phone({
    key: await unwrapVaultKey(crypto, stored, choices[replaced.indexOf(true)]),
  });
  await newcomer.sync();
  expect(newcomer.wallet.snapshot.cards).toMatchObject([{ retailer: 'Bookshop', balanceMinor: 5000 }]);
});

describe('signing in', () => {
  test('a wrong code allows another try, and a code works once', async () => {
    const [server, { email }] = [connect(local), newLogin()];
    const code = await askForCode(server, email);
    const wrong = code.replace(/^\d/, (digit) => String((Number(digit) + 1) % 10));
    await expect(verifyCode(server, email, wrong)).rejects.toThrow('That code is wrong or has expired');
    expect(await verifyCode(server, email, code)).toMatchObject({ email });
    expect(await hasPassword(server)).toBe(false);
    await expect(verifyCode(connect(local), email, code)).rejects.toThrow(
      'That code is wrong or has expired',
    );
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const { email, password, key } = await createAccount(local);
    const server = connect(local);
    await expect(verifyPassword(server, email, 'not the password')).rejects.toThrow('do not match');
    await expect(verifyPassword(server, newLogin().email, password)).rejects.toThrow('do not match');
    expect(await verifyPassword(server, email, password)).toEqual({ userId: key.userId, email });
    expect(await hasPassword(server)).toBe(true);
  });

  test.each([
    ['cannot reach the server', () => Promise.reject(new TypeError('Network request failed'))],
    [
      'Too many tries',
      async () => Response.json({ error_code: 'over_email_send_rate_limit' }, { status: 429 }),
    ],
    ['had a problem', async () => Response.json({ error_code: 'something_new' }, { status: 400 })],
  ])('a failure to send the code says "%s"', async (message, answer) => {
    // The SDK logs a request that fails.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    await expect(sendCode(connect(local, undefined, answer), newLogin().email)).rejects.toThrow(message);
  });
});

test('signing out ends this session alone, and is never taken for an empty account', async () => {
  const account = await createAccount(local, [sampleCard()]);
  const other = connect(local);
  await verifyPassword(other, account.email, account.password);
  await endSessions(account.server, 'local');

  const signedOut = { trouble: 'signed-out' };
  await expect(fetchProfile(account.server, account.key.userId)).rejects.toMatchObject(signedOut);
  await expect((await account.phone()).sync()).rejects.toMatchObject(signedOut);
  await expect(setPassword(account.server, 'another-password')).rejects.toMatchObject(signedOut);
  expect((await other.auth.refreshSession()).error).toBeNull();
});

test('signing out the other phones keeps this one', async () => {
  const { server, email, password } = await createAccount(local);
  const other = connect(local);
  await verifyPassword(other, email, password);
  await endSessions(server, 'others');
  expect((await other.auth.refreshSession()).data.session).toBeNull();
  expect((await server.auth.refreshSession()).error).toBeNull();
});
