import { execFileSync } from 'node:child_process';
import { localWallet } from '../accounts/localWallet';
import { memoryStorage } from '../accounts/memoryStorage';
import { benchCards } from '../bench/wallets';

const introspected = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
  {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' },
  },
);
const { ios, android } = JSON.parse(introspected.toString())._internal.modResults;
const { manifest } = android.manifest;
const permissions = (removed) =>
  manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
    .map(({ $ }) => $['android:name'].split('.').at(-1));

test('iOS asks only for the camera, photos and Face ID, in plain words, and has no push entitlement', () => {
  // The development client's own build step strips its local-network text from a release.
  const asked = Object.keys(ios.infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && !key.includes('LocalNetwork'),
  );
  expect(asked.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of asked) expect(ios.infoPlist[key]).toMatch(/^Spendby /);
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

test('Android asks for no microphone, location, storage or system settings', () => {
  expect(permissions(false).sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
  expect(permissions(true)).toEqual(
    expect.arrayContaining(['RECORD_AUDIO', 'WRITE_SETTINGS', 'READ_MEDIA_IMAGES']),
  );
});

test('Android backup is off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('Android storage has room for 1,000 cards with their history, several times over', async () => {
  const storage = memoryStorage();
  await (await localWallet({ storage })).addCards(benchCards(1000, 1));
  const usedMb = [...storage.values].flat().join('').length / 2 ** 20;
  const capMb = Number(
    android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB').value,
  );
  expect(usedMb).toBeGreaterThan(6);
  expect(capMb).toBeGreaterThan(10 * usedMb);
});
