// Jest runs CommonJS, so these plugins convert what only ES modules have.
const ES_MODULE_PLUGINS = ['@babel/plugin-transform-dynamic-import', 'babel-plugin-transform-import-meta'];
const ES_MODULE_TRANSFORMER = [
  'babel-jest',
  { plugins: [...ES_MODULE_PLUGINS, '@babel/plugin-transform-modules-commonjs'] },
];

const SERVER_ES_MODULE_PACKAGES = ['@rapideditor', 'kdbush', 'geokdbush', 'tinyqueue', 'country-to-currency'];
const APP_SOURCE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@?firebase',
  '@shopify',
  '@gorhom',
  'react-error-boundary',
  'supercluster',
  'kdbush',
  'standard-navigation',
];

function createIgnorePatterns(transformedPackages) {
  return [`/node_modules/(?!${transformedPackages.join('|')})`];
}

function createAppProject(platform, directories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: directories.map((directory) => `<rootDir>/__tests__/${directory}/**/*.test.js`),
    testEnvironment: '<rootDir>/__tests__/support/app/environment.cjs',
    resolver: '<rootDir>/__tests__/support/app/resolver.cjs',
    setupFiles: ['<rootDir>/__tests__/support/app/nativeMocks.js'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/app/setup.js'],
    moduleNameMapper: { '\\.zip$': '<rootDir>/__tests__/support/app/assetStub.js' },
    transform: {
      '/node_modules/@?firebase/.*\\.m?js$': ES_MODULE_TRANSFORMER,
      '\\.(m?js|jsx|tsx?)$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          plugins: ES_MODULE_PLUGINS,
          caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
        },
      ],
    },
    transformIgnorePatterns: [
      ...createIgnorePatterns(APP_SOURCE_PACKAGES),
      '/node_modules/firebase-(admin|functions)/',
    ],
  };
}

export default {
  testTimeout: 90_000,
  maxWorkers: 2,
  projects: [
    {
      displayName: 'server',
      testMatch: ['<rootDir>/__tests__/{domain,functions,rules,utils}/**/*.test.js'],
      setupFiles: ['<rootDir>/__tests__/support/isolateProject.js'],
      transform: { '\\.m?js$': ES_MODULE_TRANSFORMER },
      transformIgnorePatterns: createIgnorePatterns(SERVER_ES_MODULE_PACKAGES),
    },
    createAppProject('ios', ['acceptance', 'platform', 'screens']),
    createAppProject('android', ['acceptance', 'platform']),
  ],
};
