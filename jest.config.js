// These packages ship ES modules, which Jest cannot require until they are transformed.
const SERVER_ES_MODULES = ['cookie', 'temporal-[^/]+'];
const APP_ES_MODULES = [
  '@notifee',
  '@react-native[^/]*',
  '@rnmapbox',
  '@sentry',
  'immer',
  'lucide-react-native',
  'react-native[^/]*',
  'react-redux',
  'uuid',
];

function createIgnorePatterns(transformedPackages) {
  return [`node_modules/(?!(${transformedPackages.join('|')})/)`];
}

// Transpiles only: `npm run typecheck` checks the source, and tests carry no types.
const tsconfig = {
  isolatedModules: true,
  allowJs: true,
  module: 'commonjs',
  target: 'es2023',
  rootDir: '.',
};

const nodeProject = {
  transform: { '\\.[jt]s$': ['ts-jest', { tsconfig }] },
  transformIgnorePatterns: createIgnorePatterns(SERVER_ES_MODULES),
};

const reactNativeProject = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  transform: { '\\.(m?js|tsx?)$': ['babel-jest', { configFile: './apps/mobile/babel.config.js' }] },
  transformIgnorePatterns: createIgnorePatterns([...APP_ES_MODULES, ...SERVER_ES_MODULES]),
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
      // The server runs in the same process, and its packages need the `node` export condition.
      testEnvironment: 'node',
      testEnvironmentOptions: { customExportConditions: ['node', 'react-native'] },
    },
    { ...nodeProject, displayName: 'preview', testMatch: ['<rootDir>/test/preview/**/*.test.ts'] },
  ],
};
