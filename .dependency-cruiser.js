const TEST_FILE = '\\.test\\.tsx?$';

/** Libraries without native code, which screens may import. */
const PORTABLE_PACKAGES = [
  '@reduxjs/toolkit',
  '@shopify/restyle',
  '@tanstack',
  '@types',
  'geolib',
  'react',
  'react-native',
  'react-redux',
  'uuid',
  'zod',
];

const rules = [
  { name: 'no-cycles', from: {}, to: { circular: true } },
  {
    name: 'domain-imports-only-zod',
    from: { path: '^packages/domain/' },
    to: { pathNot: ['^packages/domain/', 'node_modules/zod/'] },
  },
  {
    name: 'apps-do-not-import-each-other',
    from: { path: '^apps/(mobile|server)/' },
    to: { path: '^apps/', pathNot: '^apps/$1/' },
  },
  {
    name: 'source-does-not-import-dev-or-test-code',
    from: { path: '^apps/(mobile|server)/(src/|index\\.js)', pathNot: TEST_FILE },
    to: { path: ['^apps/[^/]+/(dev|test)/', '^(benchmarks|test)/', TEST_FILE] },
  },
  {
    name: 'screens-do-not-import-native-implementations',
    from: { path: '^apps/(mobile|preview)/src/', pathNot: '/src/native/' },
    to: { path: '^apps/mobile/src/native/' },
  },
  {
    name: 'screens-do-not-import-native-libraries',
    from: { path: '^apps/mobile/src/', pathNot: ['/src/native/', TEST_FILE] },
    to: { path: 'node_modules/', pathNot: `node_modules/(${PORTABLE_PACKAGES.join('|')})/` },
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/[^/]+/(android|build|dist|ios)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
      extensions: ['.ts', '.tsx', '.ios.ts', '.ios.tsx', '.js', '.json'],
    },
  },
};
