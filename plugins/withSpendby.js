const { withEntitlementsPlist, withGradleProperties } = require('expo/config-plugins');

const SIZE_PROPERTY = 'AsyncStorage_db_size_in_MB';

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

// Expo runs the changes of the first plugin last, so this one has to stay first in app.json.
module.exports = (config) => withoutPush(withRoomForLargeWallets(config));
