const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro caches inlined EXPO_PUBLIC_ values. Without this, one server's address could ship in a build for another.
config.cacheVersion = [process.env.EXPO_PUBLIC_SUPABASE_URL, process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY].join(
  ' ',
);

const SOURCE_DIRECTORY = path.join(__dirname, 'src');

function getAliasedModuleName(moduleName, importerPath, platform) {
  // Development and test builds get the billing sandbox. Nothing imports it, so no other build can contain it.
  if (moduleName === '@/device/billing' && process.env.SPENDBY_SANDBOX === '1') {
    return path.join(__dirname, 'dev/sandbox/billing.ts');
  }
  // Hermes has no JIT, so native builds encode records and photos with the API-compatible C++ implementation.
  if (moduleName === 'base64-js' && platform !== 'web' && importerPath.startsWith(SOURCE_DIRECTORY)) {
    return 'react-native-quick-base64';
  }
  return moduleName;
}

config.resolver.resolveRequest = (context, moduleName, platform) => {
  const aliasedName = getAliasedModuleName(moduleName, context.originModulePath, platform);
  return context.resolveRequest(context, aliasedName, platform);
};

module.exports = config;
