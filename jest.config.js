const esmPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@dr.pogodin',
  '@gorhom',
  '@shopify/flash-list',
  'nativewind',
  'htmlparser2',
  'dom(handler|utils|elementtype|-serializer)',
  'entities',
  'd3-',
  'internmap',
  'p-queue',
  'p-timeout',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev', '<rootDir>/scripts'],
  testPathIgnorePatterns: ['<rootDir>/test/data/'],
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${esmPackages.join('|')}))`],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['**/*.test.ts', '!**/src/native/**'],
    },
    {
      ...sharedOptions,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-worklets/jest/resolver',
      // Metro uses this source too. The worklets of the CommonJS build capture all of react-native.
      moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
      testMatch: ['**/*.test.tsx', '**/src/native/**/*.test.ts'],
    },
  ],
};
