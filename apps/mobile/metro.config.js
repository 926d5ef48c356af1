const { existsSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const { parseBuildConfig } = require('./scripts/parseBuildConfig');

// The dev server, Xcode and Gradle all load this file, so each bundles a current buildConfig.json.
const envPath = path.join(__dirname, '.env');
if (existsSync(envPath)) {
  process.loadEnvFile(envPath);
}
const buildConfig = parseBuildConfig(process.env);
writeFileSync(
  path.join(__dirname, 'buildConfig.json'),
  `${JSON.stringify(buildConfig, null, 2)}\n`,
);

const defaultConfig = getDefaultConfig(__dirname);

const config = mergeConfig(defaultConfig, {
  watchFolders: [path.join(__dirname, '../..')],
  transformer: {
    // The first hook that knows whether the bundle is for a release.
    getTransformOptions: (_entryFiles, { dev }) => {
      if (!dev && buildConfig.releaseServerUrl === undefined) {
        throw new Error('APP_RELEASE_SERVER_URL is required in a release build');
      }
      return defaultConfig.transformer.getTransformOptions();
    },
  },
});

module.exports = withSentryConfig(config, { includeWebReplay: false, includeWebFeedback: false });
