// Bundles the release entry for `expo export`, Gradle and Xcode. dev/ has its own config.
const { createHash } = require('node:crypto');
const { getDefaultConfig } = require('expo/metro-config');

const apiKey = (process.env.EXPO_PUBLIC_FDC_API_KEY ?? '').trim();
const apiUrl = process.env.EXPO_PUBLIC_FDC_API_URL ?? '';

function validateApiKey() {
  const hint =
    'A release bundle requires your own FoodData Central API key, in .env or the environment. See .env.example.';
  if (apiKey === '')
    throw new Error(`EXPO_PUBLIC_FDC_API_KEY is not set. ${hint}`);
  if (apiKey.toUpperCase() === 'DEMO_KEY') {
    throw new Error(
      `EXPO_PUBLIC_FDC_API_KEY is DEMO_KEY, whose rate limit is too low. ${hint}`,
    );
  }
}

const config = getDefaultConfig(__dirname);

// Metro calls getTransformOptions for every bundle, even a fully cached one.
// Commands that only load this config therefore need no key.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (...args) => {
  validateApiKey();
  return getTransformOptions(...args);
};

// Babel inlines both variables into index.ts, but Metro's cache key omits them.
config.cacheVersion = createHash('sha256')
  .update(JSON.stringify([config.cacheVersion, apiKey, apiUrl]))
  .digest('hex');

module.exports = config;
