// Runs the tests of the injected scripts in WebKitGTK, which has iOS's engine.
const testConfig = require('./jest.config');

const nodeProject = testConfig.projects.find(
  project => project.displayName === 'node',
);

module.exports = {
  ...testConfig,
  projects: [
    {
      ...nodeProject,
      displayName: 'webkit',
      globals: {browserEngine: 'webkit'},
      testMatch: ['<rootDir>/__tests__/injected/**/*.test.js'],
      testPathIgnorePatterns: ['\\.chromium\\.test\\.js$'],
    },
  ],
  // Windows on one X display take the keyboard focus from each other.
  maxWorkers: 1,
};
