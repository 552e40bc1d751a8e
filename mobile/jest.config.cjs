const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify',
  'd3-',
  'internmap',
  'p-limit',
  'yocto-queue',
]

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`)
  // Named outright, so that it also applies to shared/ and from any working folder.
  const babel = [
    'babel-jest',
    { ...preset.transform['\\.[jt]sx?$'][1], configFile: `${__dirname}/babel.config.cjs` },
  ]
  return {
    ...preset,
    rootDir: __dirname,
    testMatch: ['<rootDir>/src/**/*.screen.test.js'],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/$1' },
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': babel,
      '\\.mjs$': babel,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  }
}

// On a cold cache, the first test of a file also waits for the whole app to be compiled.
module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 300_000 }
