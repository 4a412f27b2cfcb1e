import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, waitFor } from '@testing-library/react-native';
import { getBrightnessAsync } from 'expo-brightness';
import { setStringAsync } from 'expo-clipboard';
import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { BarcodeCreatorView } from 'react-native-barcode-creator';
import { useWalletStore } from '@/stores/walletStore';
import { openWalletWith, press, sampleCard, screen, setAppState, setOnline, type } from './app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

const brightnessBecomes = (level) => waitFor(async () => expect(await getBrightnessAsync()).toBe(level));
const cards = () => useWalletStore.getState().cards;

async function fillInCard() {
  await type('Retailer', 'Cinema');
  await type('Card number', '00123456');
}

test('acceptance 6: offline, the barcode is drawn and brightness rises, until the card is left', async () => {
  await openWalletWith([sampleCard({ barcodeValue: '4006381333931', barcodeFormat: 'EAN13' })]);
  await setOnline(false);
  await press(/^Bookshop, /);

  await screen.findByLabelText('EAN-13 barcode');
  expect(screen.UNSAFE_getByType(BarcodeCreatorView).props).toMatchObject({
    value: '4006381333931',
    format: 'EAN_13',
    background: '#FFFFFF',
    foregroundColor: '#000000',
  });
  await brightnessBecomes(1);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);

  await setAppState('background');
  await brightnessBecomes(0.4);
  await setAppState('active');
  await brightnessBecomes(1);

  await press('Show full screen');
  await brightnessBecomes(1);
  await press('Close');
  await press('Back');
  await brightnessBecomes(0.4);
  await waitFor(() =>
    expect(deactivateKeepAwake).toHaveBeenCalledTimes(activateKeepAwakeAsync.mock.calls.length),
  );
});

test('a spend lowers the balance, an overspend is refused, and each is felt', async () => {
  await openWalletWith([sampleCard({ pin: '0042' })]);
  await press(/^Bookshop, /);
  await press('Record spend');
  await type('Amount', '51');
  await press('Save spend');
  await screen.findByText('That is more than the $50.00 on this card.');
  await type('Amount', '20,00');
  await press('Save spend');
  await screen.findByLabelText('Balance: $30.00');
  expect(notificationAsync.mock.calls).toEqual([['error'], ['success']]);

  await press('Copy PIN');
  expect(setStringAsync).toHaveBeenCalledWith('0042');
});

test('a double tap on Save adds one card', async () => {
  await openWalletWith();
  await press('Add by hand');
  await fillInCard();
  const save = screen.getByRole('button', { name: 'Save card' });
  await act(async () => [fireEvent.press(save), fireEvent.press(save)]);
  await screen.findByLabelText('Balance: No balance');
  expect(cards()).toMatchObject([{ retailer: 'Cinema', cardNumber: '00123456', balanceMinor: null }]);
});

test('a full disk gives an error and keeps the form, never a false "saved"', async () => {
  await openWalletWith();
  await press('Add by hand');
  await fillInCard();
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
  await press('Save card');
  await screen.findByText(/could not be saved on this device/);
  expect(cards()).toEqual([]);

  await press('Save card');
  await screen.findByLabelText('Balance: No balance');
  expect(cards()).toHaveLength(1);
});

test('the eleventh card goes by way of Upgrade', async () => {
  await openWalletWith(Array.from({ length: 10 }, () => sampleCard()));
  await press('Add card');
  await press(/^Buy for/);
  await fillInCard();
  await press('Save card');
  await screen.findByLabelText('Balance: No balance');
  expect(cards()).toHaveLength(11);
});
