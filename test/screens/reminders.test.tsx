import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { notifier } from '@/device/notifier';
import { localDateOf } from '@/lib/cards/calendarDate';
import { changeDeviceSettings } from '@/stores/deviceSettingsStore';
import { useReminderStore } from '@/stores/reminderStore';
import { wallet } from '@/stores/walletStore';
import {
  inDays,
  killApp,
  launchApp,
  openTab,
  openWalletWith,
  PASSPHRASE,
  press,
  sampleCard,
  screen,
  setAppState,
  type,
} from './app';

const onAndroid = Platform.OS === 'android';
const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

const remindersComeIn = (...days) =>
  waitFor(() => expect(notifier.armed.map(({ fireAt }) => localDateOf(fireAt))).toEqual(days.map(inDays)));

async function pickDate(date) {
  await press('Open the calendar');
  const picker = onAndroid
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType('DateTimePicker').props;
  await act(async () => picker.onValueChange({}, new Date(`${date}T12:00`)));
}

async function addBookshop() {
  await press('Add by hand');
  await type('Retailer', 'Bookshop');
  await type('Card number', '6035718800421937');
  await type('Balance', '50.00');
  await pickDate(inDays(20));
  await press('30 days', 'checkbox');
  await press('Save card');
  await screen.findByLabelText('Balance: $50.00');
}

beforeEach(() => {
  Object.assign(notifier, { state: 'granted', answer: 'granted', refuses: () => false, calls: [] });
  openSettings.mockClear();
});

test('acceptance 2: a card added by hand is in the total and in Attention, with two reminders', async () => {
  await openWalletWith();
  await addBookshop();
  await remindersComeIn(13, 19);
  expect(notifier.armed.map(({ fireAt, text }) => [new Date(fireAt).getHours(), text])).toEqual([
    [9, 'Bookshop card expires in 7 days — 50.00 left.'],
    [9, 'Bookshop card expires tomorrow — 50.00 left.'],
  ]);
  await press('Back');
  await screen.findByText(/2 reminders set/);
  expect(screen.getByLabelText('Total value: $50.00')).toBeTruthy();
  expect(screen.getByText('20 days left')).toBeTruthy();
});

test('acceptance 9: denied, the banner shows and nothing is scheduled, until it is granted in settings', async () => {
  notifier.state = 'denied';
  await openWalletWith();
  await addBookshop();
  await screen.findByText('Notifications are off.');
  await press('Back');
  await openTab('Settings');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  await setAppState('background');
  expect(notifier.calls).toEqual(['clear']);

  notifier.state = 'granted';
  await setAppState('active');
  await remindersComeIn(13, 19);
  expect(screen.queryByText('Notifications are off.')).toBeNull();
});

test('a card that arrives without the form brings the question, and on Android the advice after it', async () => {
  notifier.state = 'askable';
  await openWalletWith([sampleCard({ expiresOn: inDays(100) })]);
  await press('Turn on notifications');
  await remindersComeIn(...(onAndroid ? [60] : []), 93, 99);
  if (onAndroid) await press('Open app info');
  expect(openSettings).toHaveBeenCalledTimes(Number(onAndroid));
});

test('a failure to schedule is shown and can be tried again, and leaving the app does not lose a change', async () => {
  notifier.refuses = () => true;
  await openWalletWith([sampleCard({ expiresOn: inDays(20) })]);
  await openTab('Reminders');
  await screen.findByText('Some reminders could not be set.');
  notifier.refuses = () => false;
  await press('Try again');
  await screen.findByText('2 reminders are set on this phone');

  await act(() => wallet().deleteCard(wallet().snapshot.cards[0].id));
  await setAppState('background');
  expect(notifier.armed).toEqual([]);
});

test('a tap that starts the app opens the barcode after unlocking, and only once', async () => {
  await openWalletWith([sampleCard({ expiresOn: inDays(20) })]);
  await remindersComeIn(13, 19);
  const [first, second] = notifier.armed;
  await changeDeviceSettings({ appLock: true });
  await killApp();

  notifier.tap(first);
  launchApp();
  await type('Vault passphrase', PASSPHRASE);
  await press('Unlock');
  await press('Close');
  await act(async () => notifier.tap(first));
  expect(useReminderStore.getState().tapped).toBeNull();
  expect(screen.queryByLabelText('Close')).toBeNull();

  await act(() => wallet().deleteCard(first.cardIds[0]));
  await act(async () => notifier.tap(second));
  await screen.findByText('This card is gone');
});

test('a tap on several cards starts the app on the Reminders tab, which lists them', async () => {
  await openWalletWith(
    ['Bookshop', 'Cinema'].map((retailer) => sampleCard({ retailer, expiresOn: inDays(20) })),
  );
  await remindersComeIn(13, 19);
  await killApp();
  notifier.tap(notifier.armed[0]);
  launchApp();
  await screen.findByText('In your notification');
  expect(screen.getAllByText(/Expires /)).toHaveLength(2);
});
