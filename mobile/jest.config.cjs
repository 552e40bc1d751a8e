const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify',
  'd3-',
  'internmap',
]

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`)
  return {
    ...preset,
    rootDir: __dirname,
    testMatch: ['<rootDir>/src/**/*.screen.test.js'],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/$1' },
    transform: {
      ...preset.transform,
      // Named outright, so that it also applies to shared/ and from any working folder.
      '\\.[jt]sx?$': [
        'babel-jest',
        { ...preset.transform['\\.[jt]sx?$'][1], configFile: `${__dirname}/babel.config.cjs` },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  }
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 }
