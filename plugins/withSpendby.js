const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withGradleProperties,
  withPlugins,
  XML,
} = require('expo/config-plugins');

const SIZE_PROPERTY = 'AsyncStorage_db_size_in_MB';
const WRITE_STORAGE = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9 = '28';
const TRANSFER_RULES = 'data_extraction_rules';

/** Android caps AsyncStorage at 6 MB. A thousand cards with ten entries each take about 13, and an import can bring 5,000. */
function withRoomForLargeWallets(config) {
  return withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter(({ key }) => key !== SIZE_PROPERTY);
    mod.modResults = [...others, { type: 'property', key: SIZE_PROPERTY, value: '200' }];
    return mod;
  });
}

/** Reminders are local, but expo-notifications always asks for the push entitlement. */
function withoutPush(config) {
  return withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}

/** Up to Android 9, expo-image-picker opens the system's camera only with this permission. Later ones never get it. */
function withSystemCameraOnOldAndroid(config) {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== WRITE_STORAGE),
      {
        $: {
          'android:name': WRITE_STORAGE,
          'android:maxSdkVersion': ANDROID_9,
          'tools:replace': 'android:maxSdkVersion',
        },
      },
    ];
    return mod;
  });
}

/**
 * Since Android 12, `allowBackup: false` does not stop the copy to a new phone. That would take along the plain text
 * of scheduled reminders, and records whose key stays behind.
 */
function withoutPhoneTransfer(config) {
  const nothing = {
    exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
      $: { domain, path: '.' },
    })),
  };
  async function writeRules(mod) {
    const resources = await AndroidConfig.Paths.getResourceFolderAsync(mod.modRequest.projectRoot);
    await XML.writeXMLAsync({
      path: path.join(resources, 'xml', `${TRANSFER_RULES}.xml`),
      xml: { 'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing } },
    });
    return mod;
  }
  return withAndroidManifest(withDangerousMod(config, ['android', writeRules]), (mod) => {
    const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    $['android:dataExtractionRules'] = `@xml/${TRANSFER_RULES}`;
    return mod;
  });
}

// Expo runs the changes of the first plugin last, so this one has to stay first in app.json.
module.exports = (config) =>
  withPlugins(config, [
    withRoomForLargeWallets,
    withoutPush,
    withSystemCameraOnOldAndroid,
    withoutPhoneTransfer,
  ]);
