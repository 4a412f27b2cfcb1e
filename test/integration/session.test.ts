// The app's own stores against the local Supabase, on a device that lives in memory.
import { secrets } from '@/device/secrets';
import { verifyPassword } from '@/lib/supabase/auth';
import { connect } from '@/lib/supabase/client';
import { deleteAccountOnServer } from '@/lib/supabase/deleteAccount';
import { fetchProfile, replaceProfile } from '@/lib/supabase/profiles';
import { createVaultKey, wrapVaultKey } from '@/lib/vault/keys';
import { unlock } from '@/stores/passphrase';
import { refreshProfile } from '@/stores/profile';
import { useSessionStore } from '@/stores/sessionStore';
import { choosePassword, findVault, requestCode, signInWithPassword } from '@/stores/signIn';
import { signOut } from '@/stores/signOut';
import { useSyncStore } from '@/stores/syncStore';
import { useWalletStore } from '@/stores/walletStore';
import { sampleCard } from '../../dev/accounts/localWallet';
import { createAccount } from '../../dev/accounts/testAccount';
import { testServer } from '../../dev/supabase/localServer';

jest.mock('@/device/crypto', () => ({ cryptoSource: crypto }));
jest.mock('@/device/region', () => ({ region: { currency: 'USD' } }));
jest.mock('@/device/temporaryFiles', () => ({ sweepTemporaryFiles() {} }));
jest.mock('@/device/storage', () => ({
  storage: jest.requireActual('../../dev/accounts/memoryStorage').memoryStorage(),
}));
jest.mock('@/device/secrets', () => {
  const values = new Map();
  const store = {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
  return { secrets: store, keyStore: store };
});
jest.mock('@/lib/supabase/settings', () => ({
  readServerSettings: jest.requireActual('../../dev/supabase/localServer').testServer,
}));
jest.mock('@/stores/photoStore', () => ({ clearPhotos() {} }));
jest.mock('@/stores/reminderStore', () => ({ clearReminders() {} }));

const local = testServer();
const NEW_PASSPHRASE = 'harbour pencil thunder fig';
const WRONG = 'That is not your vault passphrase';
const session = () => useSessionStore.getState();
const signIn = ({ email, password }) => signInWithPassword(email, password);
let account;

async function rewrapElsewhere(key) {
  const current = await fetchProfile(account.server, key.userId);
  await replaceProfile(account.server, current, await wrapVaultKey(crypto, key, NEW_PASSPHRASE));
}

/** Holds back the result of the next call of a method until `meanwhile` is done. */
function during(owner, method, meanwhile) {
  const real = owner[method].bind(owner);
  jest.spyOn(owner, method).mockImplementationOnce((...args) => real(...args).finally(meanwhile));
}

beforeEach(async () => {
  account = await createAccount(local, [sampleCard()]);
  await signIn(account);
});
afterEach(async () => {
  jest.restoreAllMocks();
  await signOut();
});

test('a profile forged with only a sign-in neither lifts the app lock nor shuts the owner out', async () => {
  await unlock(account.passphrase);
  useSessionStore.setState({ locked: true });
  await rewrapElsewhere({ ...account.key, secret: createVaultKey(crypto, '').secret });

  await refreshProfile();
  await expect(unlock(NEW_PASSPHRASE)).rejects.toThrow(WRONG);
  expect(session().locked).toBe(true);
  await unlock(account.passphrase);
  expect(session().locked).toBe(false);
});

test('a forged profile does not shut the owner out of a sealed vault', async () => {
  await rewrapElsewhere({ ...account.key, secret: createVaultKey(crypto, '').secret });
  await refreshProfile();
  await unlock(account.passphrase);
  expect(useWalletStore.getState().wallet.vault.options.key).toEqual(account.key);
});

describe.each(['sealed', 'open'])('a passphrase changed elsewhere while the vault is %s', (phase) => {
  beforeEach(async () => {
    if (phase === 'open') await unlock(account.passphrase);
    await rewrapElsewhere(account.key);
  });

  test('ends the old one once this device has heard of it', async () => {
    await refreshProfile();
    await expect(unlock(account.passphrase)).rejects.toThrow(WRONG);
    await unlock(NEW_PASSPHRASE);
    expect(session().phase).toBe('open');
  });

  test('works before this device has heard of it', async () => {
    await unlock(NEW_PASSPHRASE);
    await expect(unlock(account.passphrase)).rejects.toThrow(WRONG);
  });
});

test('a passphrase just chosen on another phone is not sent as the password', async () => {
  await unlock(account.passphrase);
  await rewrapElsewhere(account.key);
  await expect(choosePassword(NEW_PASSPHRASE)).rejects.toThrow('That is your vault passphrase');
  await verifyPassword(connect(local), account.email, account.password);
});

test('signing in again to a deleted account says so, and does not make it anew', async () => {
  await unlock(account.passphrase);
  await deleteAccountOnServer(account.server, account.key.userId);
  await expect(requestCode(account.email)).rejects.toThrow('This account has been deleted');
  expect(useSyncStore.getState().trouble).toBe('account-gone');
  const operator = connect({ url: local.url, anonKey: local.serviceKey });
  const { data } = await operator.auth.admin.listUsers({ perPage: 1000 });
  expect(data.users.map(({ email }) => email)).not.toContain(account.email);
});

test('an unlock that ends after sign-out opens nothing and leaves no key', async () => {
  during(crypto.subtle, 'deriveBits', signOut);
  await expect(unlock(account.passphrase)).rejects.toThrow();
  expect(session().phase).toBe('signed-out');
  expect([...secrets.values.keys()]).toEqual([]);
});

test('a profile that arrives after a change of account is not given to the new one', async () => {
  const other = await createAccount(local);
  during(globalThis, 'fetch', () => signOut().then(() => signIn(other)));
  await expect(findVault()).rejects.toThrow();
  expect(session().account).toMatchObject({ email: other.email, profile: { keyId: other.key.keyId } });
});

test('a sign-in that the device could only half store works when tried again', async () => {
  await signOut();
  const store = secrets.setItem;
  const full = jest
    .spyOn(secrets, 'setItem')
    .mockImplementation((key, value) =>
      value.includes('"passwordCheck":{') ? Promise.reject(new Error('Disk full')) : store(key, value),
    );
  await expect(signIn(account)).rejects.toThrow('Disk full');
  full.mockRestore();
  await signIn(account);
  expect(session().phase).toBe('sealed');
});
