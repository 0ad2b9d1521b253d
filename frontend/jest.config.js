const path = require('node:path');

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@notifee',
  'color',
  'supercluster',
  'kdbush',
  'p-limit',
  'yocto-queue',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babelOptions = {
    configFile: require.resolve('./babel.config.js'),
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: path.dirname(require.resolve('../package.json')),
    roots: ['<rootDir>/frontend', '<rootDir>/test'],
    testMatch: ['**/*.phone.test.ts?(x)'],
    globalSetup: '<rootDir>/test/support/buildServer.ts',
    setupFiles: ['<rootDir>/test/phone/setup.ts'],
    transform: { ...preset.transform, '\\.[jt]sx?$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: 2,
  // With an empty cache, the first test of a screen also transforms its modules.
  testTimeout: 180_000,
};
