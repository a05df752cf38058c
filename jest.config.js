const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

/** Packages that ship Flow, JSX, TypeScript or ES modules. */
const UNCOMPILED_PACKAGE_PREFIXES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  'yoga-layout',
];

function createBabelTransform(caller) {
  return ['babel-jest', { presets: ['babel-preset-expo'], caller }];
}

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testPathIgnorePatterns: ['<rootDir>/src/device/'],
    testEnvironment: 'node',
    setupFiles: ['<rootDir>/test/setup/networkGlobals.ts'],
    moduleNameMapper,
    transform: { '\\.[jt]s$': createBabelTransform({ name: 'babel-jest', isServer: true }) },
  };
}

function createNativeProject(platform) {
  const caller = { name: 'metro', bundler: 'metro', engine: 'hermes', platform };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/acceptance/**/*.test.tsx', '<rootDir>/src/device/**/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/setup/networkGlobals.ts',
      '<rootDir>/test/setup/devToolsHook.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup/screenTests.ts'],
    moduleNameMapper,
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGE_PREFIXES.join('|')})`],
    transform: {
      'node_modules/.+\\.[jt]sx?$': createBabelTransform(caller),
      '\\.[jt]sx?$': createBabelTransform({ ...caller, supportsReactCompiler: true }),
    },
  };
}

module.exports = {
  // The first screen test of a run transforms every route.
  testTimeout: 60_000,
  // Many tests wait for real timeouts, so even two cores keep three workers busy.
  maxWorkers: 3,
  testSequencer: '<rootDir>/test/setup/testSequencer.js',
  projects: [
    createNodeProject('unit', [
      '<rootDir>/{src,dev,bench}/**/*.test.ts',
      '<rootDir>/test/{contract,integration,model}/**/*.test.ts',
    ]),
    createNativeProject('ios'),
    createNativeProject('android'),
    createNodeProject('build', ['<rootDir>/test/build/**/*.test.ts']),
    createNodeProject('browser', ['<rootDir>/test/browser/**/*.test.ts']),
  ],
};
