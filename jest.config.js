// Transpiles only: `npm run typecheck` checks the source, and tests carry no types.
const tsconfig = {
  isolatedModules: true,
  allowJs: true,
  module: 'commonjs',
  target: 'es2023',
  rootDir: '.',
};

const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.[jt]s$': ['ts-jest', { tsconfig }] },
  // These packages ship ES modules only, which Jest cannot require.
  transformIgnorePatterns: ['node_modules/(?!(cookie|temporal-[^/]+)/)'],
};

const reactNativeProject = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  transform: {
    '^.+\\.(js|ts|tsx)$': ['babel-jest', { configFile: './apps/mobile/babel.config.js' }],
    '\\.mjs$': ['babel-jest', { configFile: './apps/mobile/babel.config.js' }],
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@notifee|@rnmapbox|@sentry/react-native|@react-native[^/]*|react-native[^/]*|immer|react-redux|lucide-react-native)/)',
  ],
};

module.exports = {
  globalSetup: '<rootDir>/apps/server/test/support/globalSetup.ts',
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'server',
      testMatch: ['<rootDir>/{packages/domain,apps/server}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/test/real-feeds/'],
    },
    {
      ...nodeProject,
      displayName: 'feeds',
      testMatch: ['<rootDir>/apps/server/test/real-feeds/**/*.test.ts'],
    },
    {
      ...reactNativeProject,
      displayName: 'mobile',
      testMatch: ['<rootDir>/apps/mobile/**/*.test.{ts,tsx}'],
    },
    {
      ...reactNativeProject,
      displayName: 'screens',
      testMatch: ['<rootDir>/test/{acceptance,screens}/**/*.test.{ts,tsx}'],
    },
    {
      ...nodeProject,
      displayName: 'preview',
      testMatch: ['<rootDir>/test/preview/**/*.test.ts'],
    },
  ],
};
