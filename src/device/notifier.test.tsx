import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notifier } from './notifier';

jest.unmock('./notifier');

// The library itself needs native modules that the Android preset lacks.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const onAndroid = Platform.OS === 'android';
const [[handler]] = Notifications.setNotificationHandler.mock.calls;

const NOTICE = {
  id: 'reminder-2027-01-20',
  cardIds: ['a'],
  fireAt: 1800435600000,
  title: 'Spendby',
  text: 'Cinema card expires in 7 days — 18.50 left.',
};
const REQUEST = {
  identifier: 'reminder-2027-01-20',
  content: {
    title: 'Spendby',
    body: NOTICE.text,
    sound: true,
    data: { cardIds: ['a'], fireAt: 1800435600000 },
  },
  trigger: { type: 'date', date: 1800435600000, channelId: 'expiry-reminders' },
};

beforeEach(() => jest.resetAllMocks());

test('a notice becomes exactly this request, whose trigger has a type and so does not fire at once', async () => {
  await notifier.schedule(NOTICE);
  expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([[REQUEST]]);
});

test('the list reads back the same whatever trigger the platform reports, and survives a foreign request', async () => {
  const trigger = onAndroid
    ? { type: 'date', value: NOTICE.fireAt }
    : { type: 'timeInterval', seconds: 86_400 };
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { ...REQUEST, trigger },
    { identifier: 'other', content: { title: null, body: null, data: null }, trigger },
  ]);
  expect(await notifier.pending()).toEqual([
    NOTICE,
    { id: 'other', cardIds: [], fireAt: 0, title: '', text: '' },
  ]);
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'askable'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'askable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('the answer %j means %s', async (answer, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(answer);
  expect(await notifier.permission()).toBe(permission);
});

test('on Android a channel that is switched off counts as denied', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted', granted: true });
  Notifications.setNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  });
  expect(await notifier.permission()).toBe(onAndroid ? 'denied' : 'granted');
});

test('Android gets its channel before the question, and iOS is not asked for quiet delivery', async () => {
  const calls = [];
  Notifications.setNotificationChannelAsync.mockImplementation(async (...args) => calls.push(args));
  Notifications.requestPermissionsAsync.mockImplementation(async (...args) => calls.push(args));
  await notifier.askPermission();
  const channel = [
    'expiry-reminders',
    { name: 'Expiry reminders', importance: Notifications.AndroidImportance.HIGH },
  ];
  expect(calls).toEqual([...(onAndroid ? [channel] : []), [{ ios: { allowAlert: true, allowSound: true } }]]);
});

test('the tap that started the app is reported and cleared, and so are later ones', () => {
  const response = {
    actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER,
    notification: { request: REQUEST },
  };
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  const taps = [];
  notifier.onTap((notice) => taps.push(notice));
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](response);
  expect(taps).toEqual([NOTICE, NOTICE]);
});

test('clearing also takes away what is on the lock screen', async () => {
  await notifier.clear();
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('a reminder shows while the app is open', async () => {
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});
