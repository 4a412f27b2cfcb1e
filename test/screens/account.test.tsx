import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { getItemAsync, keychain, setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';
import {
  backend,
  CODE,
  EMAIL,
  killApp,
  launchApp,
  openTab,
  openWalletWith,
  PASSPHRASE,
  press,
  sampleCard,
  screen,
  setAppState,
  setOnline,
  setUpDevice,
  type,
} from './app';

jest.mock('expo-local-authentication', () => ({
  hasHardwareAsync: async () => true,
  isEnrolledAsync: async () => true,
  authenticateAsync: jest.fn(async () => ({ success: false })),
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  preventScreenCaptureAsync: jest.fn(async () => {}),
}));

async function signInWithCode() {
  await press('Send me a code');
  await type('One-time code', CODE);
}

test('acceptance 1: a new account shows the empty wallet, and plain storage never holds a secret', async () => {
  launchApp();
  await type('E-mail address', EMAIL);
  await signInWithCode();
  await type('Passphrase', PASSPHRASE);
  await type('Repeat passphrase', PASSPHRASE);
  await press('Create vault');

  expect(await screen.findByText('No cards yet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total value: $0.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Scan' })).toBeOnTheScreen();

  await press('Add by hand');
  const typed = {
    Retailer: 'Canary Cove',
    'Card number': '7391026458117',
    PIN: 'pin-canary',
    Balance: '86421.37',
    Notes: 'note-canary',
  };
  for (const [label, text] of Object.entries(typed)) await type(label, text);
  await press('Save card');
  await screen.findByLabelText('Balance: $86,421.37');

  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  const { secret } = JSON.parse(keychain.get('spendby.v1.key'));
  expect(stored).toContain('ciphertext');
  for (const text of [...Object.values(typed), '8642137', PASSPHRASE, EMAIL, secret])
    expect(stored).not.toContain(text);
  for (const [, , options] of setItemAsync.mock.calls)
    expect(options).toEqual({ keychainAccessible: 'this device only' });
  expect(
    Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync,
  ).toHaveBeenCalled();
});

test('the wallet opens while the server never answers', async () => {
  await setUpDevice([sampleCard()]);
  backend.trouble = 'silent';
  launchApp();
  expect(await screen.findByLabelText('Total value: $50.00')).toBeOnTheScreen();
});

test('a keychain that cannot be read is retried, never taken for a signed-out phone', async () => {
  await setUpDevice([sampleCard()]);
  getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
  launchApp();
  await press('Try again');
  expect(await screen.findByLabelText('Total value: $50.00')).toBeOnTheScreen();
});

test('a new installation drops the keys that the last one left in the keychain', async () => {
  await setUpDevice([sampleCard()]);
  await AsyncStorage.clear();
  launchApp();
  await screen.findByText('Send me a code');
  expect([...keychain.keys()]).toEqual([]);
});

test('app lock covers the wallet on return and at launch, and opens by passphrase or biometrics', async () => {
  await openWalletWith([sampleCard()]);
  await openTab('Settings');
  await press('App lock', 'switch');
  await type('Vault passphrase', PASSPHRASE);
  await press('Turn on app lock');
  await screen.findByText(/Asks for your face, fingerprint or passphrase/);

  await setAppState('inactive');
  expect(screen.queryByText('Spendby is locked')).toBeNull();
  await setAppState('background');
  await setAppState('active');
  await screen.findByText('Spendby is locked');
  expect(screen.queryByText('Primary currency')).toBeNull();
  await type('Vault passphrase', PASSPHRASE);
  await press('Unlock');
  await screen.findByText('Primary currency');

  await killApp();
  launchApp();
  await screen.findByText('Use face or fingerprint');
  expect(screen.queryByText('Bookshop')).toBeNull();
  authenticateAsync.mockResolvedValue({ success: true });
  await press('Use face or fingerprint');
  expect(await screen.findByText('Bookshop')).toBeOnTheScreen();
});

test('signing out offline warns of unsent changes, then leaves nothing on the phone', async () => {
  await openWalletWith([sampleCard()]);
  await setOnline(false);
  await openTab('Settings');
  await press('Primary currency');
  await press('Euro', 'radio');
  await press('Sign out');
  await screen.findByText(/1 change not yet sent will be lost/);
  await press('Sign out of this device');

  await screen.findByText('Send me a code');
  expect([...keychain.keys()]).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual(['spendby.v1.installed']);
});

test('an expired sign-in keeps the cards, and signing in again resumes sync', async () => {
  await setUpDevice([sampleCard()]);
  backend.trouble = 'signed-out';
  launchApp();
  await screen.findByLabelText('Total value: $50.00');
  await press('Sign in');
  backend.trouble = null;
  await signInWithCode();
  await screen.findByText('Total value');
  await waitFor(() => expect(screen.queryByText(/Sign in again to sync/)).toBeNull());
});

test('when the address turns out to be a new account, the old cards stay until the user agrees', async () => {
  await setUpDevice([sampleCard()]);
  backend.trouble = 'signed-out';
  launchApp();
  await press('Sign in');
  Object.assign(backend, { trouble: null, userId: crypto.randomUUID(), profile: null });
  await signInWithCode();

  await screen.findByLabelText('Total value: $50.00');
  await press('What now?');
  expect(screen.getByRole('button', { name: 'Export my cards' })).toBeOnTheScreen();
  await press('Clear this device');
  expect(await screen.findByText('Send me a code')).toBeOnTheScreen();
});
