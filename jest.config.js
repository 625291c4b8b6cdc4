const PATH_ALIASES = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
};

// These packages ship ES modules, Flow or JSX, which Jest cannot load without Babel.
const UNTRANSPILED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'make-plural',
  'd3-',
  'internmap',
  'p-limit',
  'yocto-queue',
];

const transformIgnorePatterns = [
  `/node_modules/(?!(${UNTRANSPILED_PACKAGE_PREFIXES.join('|')}))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

/** Compiles for Hermes, as Metro does. Babel's default also transforms classes, which is slower. */
function createTransform(callerOptions) {
  return {
    '\\.(mjs|[jt]sx?)$': ['babel-jest', { caller: { engine: 'hermes', ...callerOptions } }],
  };
}

// Code without React or native modules runs once, in plain Node.
const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['**/__tests__/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/services/'],
  moduleNameMapper: PATH_ALIASES,
  transform: createTransform(),
  transformIgnorePatterns,
  // Global lookups are slow in Jest's sandbox, and the motion tests call Math in hot loops.
  sandboxInjectedGlobals: ['Math'],
};

// Screens and device adapters run once for each platform.
const platformProjects = ['ios', 'android'].map((platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/__tests__/**/*.test.tsx', '**/src/services/__tests__/*.test.ts'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest.setup.ts'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/failOnConsoleOutput.ts'],
  moduleNameMapper: {
    ...PATH_ALIASES,
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transform: createTransform({ name: 'metro', bundler: 'jest', platform }),
  transformIgnorePatterns,
}));

module.exports = {
  // With an empty cache, the first screen test of each worker also compiles React Native.
  testTimeout: 300_000,
  // Restarts a worker before the modules of its earlier test files exhaust the heap.
  workerIdleMemoryLimit: '1500MB',
  maxWorkers: '100%',
  testSequencer: '<rootDir>/jest.sequencer.js',
  projects: [nodeProject, ...platformProjects],
};
