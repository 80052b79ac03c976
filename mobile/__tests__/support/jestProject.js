const path = require('node:path')

const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
]

const SOURCE_PATTERN = '\\.[jt]sx?$'

const buildTransform = (platform) => {
  const [transformerPath, babelOptions] = require(`jest-expo/${platform}/jest-preset`).transform[
    SOURCE_PATTERN
  ]
  return {
    [SOURCE_PATTERN]: [require.resolve('./sharedCacheTransformer'), { transformerPath, babelOptions }],
  }
}

/** Returns the Jest project that runs the native component tree of `platform`. */
exports.createJestProject = (platform) => ({
  // The id names the cache directory.
  id: `lintel-${platform}`,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: path.resolve(__dirname, '../../..'),
  resolver: 'react-native-reanimated/jest/resolver',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/mobile/$1',
    // The preset would resolve the browser builds, which cannot open a connection under Node.
    '^axios$': require.resolve('axios'),
    '^ws$': require.resolve('ws'),
  },
  transform: buildTransform(platform),
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/mobile/__tests__/support/setup.ts'],
})
