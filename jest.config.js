const { availableParallelism } = require('node:os');

const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.ttf$': '<rootDir>/test/fontTransformer.js',
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  // These packages ship only as ES modules.
  transformIgnorePatterns: ['node_modules/(?!(geokdbush|kdbush|tinyqueue)/)'],
};

const appProject = {
  preset: '@react-native/jest-preset',
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/app/setup.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/app/setupAfterEnv.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(react-native[^/]*|@react-native[^/]*|@react-navigation|@?firebase|immer|react-redux)/)',
    // React's renderer ships compiled, and is by far the largest module.
    'node_modules/react-native/Libraries/Renderer/implementations/',
  ],
};

// Jest's default leaves a 2-core machine with one worker. On the emulators, a worker waits half of the time.
const minWorkerCount = process.env.FIRESTORE_EMULATOR_HOST ? 3 : 2;

module.exports = {
  testTimeout: 60_000,
  maxWorkers: Math.max(minWorkerCount, availableParallelism() - 1),
  testSequencer: '<rootDir>/test/app/RoutesFirstSequencer.mjs',
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      roots: [
        'domain/src',
        'functions/src',
        'console/src',
        'dev',
        'test/providers',
      ],
      testMatch: ['**/*.test.ts'],
    },
    { ...appProject, displayName: 'app', roots: ['src'] },
    {
      ...appProject,
      displayName: 'android',
      // `app` runs as iOS. These directories hold the test of every screen and the platform branches.
      roots: ['src/navigation', 'src/components'],
      haste: {
        defaultPlatform: 'android',
        platforms: ['android', 'ios', 'native'],
      },
    },
    {
      ...nodeProject,
      displayName: 'backend',
      roots: ['test/functions', 'test/rules'],
      testMatch: ['**/*.test.ts'],
      setupFiles: ['<rootDir>/test/functions/support/requireEmulators.ts'],
    },
    {
      ...nodeProject,
      displayName: 'load',
      roots: ['test/load'],
      testMatch: ['**/*.test.ts'],
      setupFiles: ['<rootDir>/test/functions/support/requireEmulators.ts'],
    },
  ],
};
