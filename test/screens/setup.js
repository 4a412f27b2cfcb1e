require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-quick-crypto', () => require('react-native-quick-crypto/jest'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

// The preset's own versions of these three return zeros, store nothing and report no level.
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: jest.fn(async (key) => void keychain.delete(key)),
  };
});
jest.mock('expo-brightness', () => {
  const USUAL = 0.4;
  let level = USUAL;
  return {
    getBrightnessAsync: async () => level,
    setBrightnessAsync: async (value) => void (level = value),
    restoreSystemBrightnessAsync: async () => {
      if (require('react-native').Platform.OS === 'android') level = USUAL;
    },
  };
});

process.env.EXPO_PUBLIC_SUPABASE_URL = 'http://127.0.0.1:9';
process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY = 'test';

jest.mock('@/device/billing', () => require('../../dev/sandbox/billing'));
jest.mock('@/device/notifier', () => ({ notifier: new (require('../fakes/fakeNotifier').FakeNotifier)() }));
jest.mock('@/lib/supabase/client', () => ({ SESSION_KEY: 'session', connect: () => ({}) }));
jest.mock('@/lib/supabase/auth', () => require('./backend').auth);
jest.mock('@/lib/supabase/profiles', () => require('./backend').profiles);
jest.mock('@/lib/supabase/records', () => require('./backend').records);
