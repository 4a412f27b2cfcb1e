import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { XML } from 'expo/config-plugins';
import { dependencies } from '../../package.json';
import { localWallet } from '../accounts/localWallet';
import { memoryStorage } from '../accounts/memoryStorage';
import { benchCards } from '../bench/wallets';
import { ROOT } from '../shell';

// The native project is generated in a copy, so that a developer's own android/ stays as it is.
const project = mkdtempSync(path.join(tmpdir(), 'spendby-native-'));
const generated = (file) => path.join(project, 'android', file);
const readXml = (file) => XML.readXMLAsync({ path: file });
let ios, manifest;

function expo(...args) {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: project,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' },
    stdio: 'pipe',
  }).toString();
}

beforeAll(async () => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(path.join(ROOT, name), path.join(project, name), { recursive: true });
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'), 'junction');
  ({ ios } = JSON.parse(expo('config', '--type', 'introspect', '--json'))._internal.modResults);
  expo('prebuild', '--platform', 'android', '--no-install');
  ({ manifest } = await readXml(generated('app/src/main/AndroidManifest.xml')));
});

afterAll(() => rmSync(project, { recursive: true }));

/** What the app and its direct dependencies declare for this API level, less what the app takes out. */
async function permissionsOn(apiLevel) {
  const libraries = await Promise.all(
    Object.keys(dependencies)
      .map((name) => path.join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map(async (file) => (await readXml(file)).manifest),
  );
  const declared = [...libraries, manifest].flatMap((one) => one['uses-permission'] ?? []);
  const lastWord = new Map(declared.map(({ $ }) => [$['android:name'].split('.').at(-1), $]));
  return [...lastWord]
    .filter(([, $]) => $['tools:node'] !== 'remove' && apiLevel <= ($['android:maxSdkVersion'] ?? Infinity))
    .map(([name]) => name)
    .sort();
}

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

test('Android 10 and later ask for no microphone, location, storage or system settings', async () => {
  for (const apiLevel of [29, 33, 36]) {
    expect(await permissionsOn(apiLevel)).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  }
});

test('Android 9 has the storage permission without which its camera takes no photo of a card', async () => {
  expect(await permissionsOn(28)).toContain('WRITE_EXTERNAL_STORAGE');
});

test('Android copies nothing to a backup or to a new phone', async () => {
  const { $: application } = manifest.application[0];
  expect(application['android:allowBackup']).toBe('false');
  const rules = await readXml(
    generated(`app/src/main/res/${application['android:dataExtractionRules'].slice(1)}.xml`),
  );
  for (const way of ['cloud-backup', 'device-transfer']) {
    expect(rules['data-extraction-rules'][way][0].exclude.map(({ $ }) => `${$.domain}/${$.path}`)).toEqual(
      expect.arrayContaining(['database/.', 'file/.', 'sharedpref/.']),
    );
  }
});

test('the English screens are not mirrored on a phone set to Arabic or Hebrew', async () => {
  const { resources } = await readXml(generated('app/src/main/res/values/strings.xml'));
  expect(resources.string.find(({ $ }) => $.name === 'ExpoLocalization_supportsRTL')._).toBe('false');
  expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
});

test('Android storage has room for 1,000 cards with their history, several times over', async () => {
  const storage = memoryStorage();
  await (await localWallet({ storage })).addCards(benchCards(1000, 1));
  const usedMb = [...storage.values].flat().join('').length / 2 ** 20;
  const [, capMb] = /^AsyncStorage_db_size_in_MB=(\d+)$/m.exec(
    readFileSync(generated('gradle.properties'), 'utf8'),
  );
  expect(usedMb).toBeGreaterThan(6);
  expect(Number(capMb)).toBeGreaterThan(10 * usedMb);
});
