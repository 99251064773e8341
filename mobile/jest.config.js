const path = require('node:path');

function projectFor(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, options] = preset.transform['\\.[jt]sx?$'];
  const configFile = path.join(__dirname, 'babel.config.js');
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.js?(x)'],
    transform: { '\\.[jt]sx?$': [babelJest, { caller: options.caller, configFile }] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(flatbush|flatqueue|@maplibre|'),
    ),
    setupFiles: ['<rootDir>/test/support/mockNativeModules.js'],
    // axios's Node build reaches the real server; the preset's XMLHttpRequest is a mock.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
  };
}

module.exports = {
  globalSetup: '<rootDir>/test/support/bundleDemoPark.js',
  projects: ['ios', 'android'].map(projectFor),
  testTimeout: 120_000,
};
