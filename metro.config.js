const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro caches inlined EXPO_PUBLIC_ values. Without this, one server's address could ship in a build for another.
config.cacheVersion = [process.env.EXPO_PUBLIC_SUPABASE_URL, process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY].join(
  ' ',
);

// Development and test builds get the billing sandbox. Nothing imports it, so no other build can hold it.
if (process.env.SPENDBY_SANDBOX === '1') {
  const sandbox = path.join(__dirname, 'dev/sandbox/billing.ts');
  config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(context, name === '@/device/billing' ? sandbox : name, platform);
}

module.exports = config;
