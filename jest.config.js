// Directories of tests that do not load React Native.
const NODE_TESTS = '<rootDir>/__tests__/(fake_wiki|injected|native|tools)/';

// Packages that are published as ES modules or with JSX.
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@dr.pogodin',
  'lucide-react-native',
  'mobx[^/]*',
  'uuid',
];

const appProject = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  testPathIgnorePatterns: [NODE_TESTS],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/device_mocks.js'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
};

// Only module syntax is transformed, so a function can be sent to a browser.
const nodeProject = {
  displayName: 'node',
  testMatch: [`${NODE_TESTS}**/*.test.js`],
  transform: {
    '\\.js$': [
      'babel-jest',
      {
        configFile: false,
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  transformIgnorePatterns: ['node_modules/(?!plist/)'],
};

module.exports = {
  projects: [appProject, nodeProject],
  globalSetup: '<rootDir>/__tests__/support/global_setup.js',
  testTimeout: 60000,
  // Jest's default leaves one core free, but these tests often wait for a browser.
  maxWorkers: '100%',
};
