import { cleanupAsync, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { turnOnAppLock } from '@/stores/appLock';
import { launchApp, openWalletWith, PASSPHRASE, press, sampleCard, screen, setAppState, type } from './app';

// The library's JavaScript has to run, because it passes over a request that it has seen before.
const mockHideWindow = jest.fn(async () => {});
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  [jest.requireActual('react-native').Platform.select({
    ios: 'enableAppSwitcherProtection',
    android: 'preventScreenCapture',
  })]: () => mockHideWindow(),
}));

/** As after a change of text size: Android keeps the process, and is back in front before any screen listens. */
async function returnToNewWindow() {
  await setAppState('background');
  await cleanupAsync();
  AppState.currentState = 'active';
  launchApp();
}

test('a new window is hidden from the app switcher like the first', async () => {
  await openWalletWith();
  mockHideWindow.mockClear();
  await returnToNewWindow();
  await screen.findByText('Total value');
  expect(mockHideWindow).toHaveBeenCalledTimes(1);
});

test('app lock covers a new window when the user leaves it', async () => {
  await openWalletWith([sampleCard()]);
  await turnOnAppLock(PASSPHRASE);
  await returnToNewWindow();
  await type('Vault passphrase', PASSPHRASE);
  await press('Unlock');
  await waitFor(() => expect(screen.queryByText('Spendby is locked')).not.toBeOnTheScreen());

  await setAppState('background');
  await setAppState('active');
  expect(screen.queryByText('Spendby is locked')).toBeOnTheScreen();
});
