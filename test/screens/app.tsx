import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, cleanupAsync, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { keychain } from 'expo-secure-store';
import { AppState } from 'react-native';
import { resetDeviceSettings } from '@/stores/deviceSettingsStore';
import { createVault } from '@/stores/passphrase';
import { usePresenceStore } from '@/stores/presenceStore';
import { useSessionStore } from '@/stores/sessionStore';
import { signInWithCode } from '@/stores/signIn';
import { clearLeftovers } from '@/stores/signOut';
import { stopSync, syncNow } from '@/stores/syncStore';
import { useToastStore } from '@/stores/toastStore';
import { closeWallet, wallet } from '@/stores/walletStore';
import { backend, CODE, resetBackend } from './backend';

export { backend, CODE, screen };
export { inDays, sampleCard } from '../../dev/accounts/localWallet';

export const EMAIL = 'ada@example.com';
export const PASSPHRASE = 'otter violin maple crater';

configure({ asyncUtilTimeout: 20_000 });

function listenersOf(source) {
  const listeners = new Set();
  jest.spyOn(source, 'addEventListener').mockImplementation((...args) => {
    const remove = () => listeners.delete(args.at(-1));
    listeners.add(args.at(-1));
    return Object.assign(remove, { remove });
  });
  return (event) => act(async () => listeners.forEach((listener) => listener(event)));
}

/** Takes 'active', 'inactive' or 'background'. */
export const setAppState = listenersOf(AppState);
const tellNetInfo = listenersOf(NetInfo);

export function setOnline(online) {
  backend.trouble = online ? null : 'unreachable';
  return tellNetInfo({ isConnected: online });
}

/** Starts the app on whatever the device holds. */
export function launchApp(location = '/') {
  render(<ExpoRoot context={getMockContext('./app')} location={location} />);
}

/** Ends the process as the system would: what is stored stays, and what is in memory goes. */
export async function killApp() {
  await cleanupAsync();
  stopSync();
  await closeWallet();
  for (const store of [useSessionStore, usePresenceStore, useToastStore])
    store.setState(store.getInitialState());
}

/** Leaves the device as that of a user who has signed in, created a vault and added these cards. */
export async function setUpDevice(cards = []) {
  await clearLeftovers();
  await signInWithCode(EMAIL, CODE);
  await createVault(PASSPHRASE);
  if (cards.length > 0) await wallet().addCards(cards);
  await syncNow();
  await killApp();
}

export async function openWalletWith(cards = []) {
  await setUpDevice(cards);
  launchApp();
  await screen.findByText('Total value');
}

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function type(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function openTab(name) {
  const tab = await screen.findByLabelText(name);
  await act(async () => fireEvent.press(tab));
}

// Sync and reminders change the stores in the background all the time, as they do on a phone.
const report = console.error;
jest
  .spyOn(console, 'error')
  .mockImplementation((...args) => /not wrapped in act/.test(args[0]) || report(...args));

beforeEach(async () => {
  resetBackend();
  await resetDeviceSettings();
  keychain.clear();
  await AsyncStorage.clear();
});

afterEach(killApp);
