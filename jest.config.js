const ESM_PACKAGES = [
  '@formatjs',
  '@gorhom',
  '@lingui',
  '@messageformat',
  '@noble',
  '@scure',
  '@shopify',
  '@tamagui',
  'axios',
  'eventsource-parser',
  'jwt-decode',
  'lucide-react-native',
  'node-forge',
  'oidc-provider',
  'jose',
  'nanoid',
  'quick-lru',
  'eta',
  'fast-check',
  'pure-rand',
  'fast-xml',
  'p-queue',
  'p-timeout',
  'path-to-regexp',
]
const NATIVE_PACKAGES = ['react-native', '@react-native', 'expo', '@expo', 'standard-navigation']

const ESBUILD_TRANSFORM = '<rootDir>/dev/jest/esbuildTransform.js'
/** These need neither Flow nor Expo's Babel preset. No test runs a worklet, whose compilation is the slowest step. */
const PLAIN_PACKAGES = [
  ...ESM_PACKAGES,
  'expo-router/build',
  'expo/virtual',
  'react-native/Libraries/Renderer/implementations',
  'react-native-gesture-handler/lib',
  'react-native-reanimated/(lib|src)',
  'react-native-svg/lib',
  'standard-navigation',
]

const shared = {
  transformIgnorePatterns: [
    `/node_modules/(?!(${[...NATIVE_PACKAGES, ...ESM_PACKAGES].join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['/dist/_expo/'],
}

function createAppProject(platform, testMatch) {
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    transform: {
      [`/node_modules/(${PLAIN_PACKAGES.join('|')}).*\\.m?[jt]sx?$`]: ESBUILD_TRANSFORM,
      '/packages/core/|/dev/fake-cloud/': ESBUILD_TRANSFORM,
    },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/apps/mobile/tests/support/setup.tsx'],
  }
}

module.exports = {
  // Jest's default leaves one core idle, which on two cores doubles the time.
  maxWorkers: '100%',
  // A worker with a large heap needs more than the default 500 ms to exit.
  workerGracefulExitTimeout: 5000,
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'core',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/packages/core/**/*.test.ts', '<rootDir>/dev/!(contract)/**/*.test.ts'],
      transform: { '\\.m?[jt]sx?$': ESBUILD_TRANSFORM },
    },
    createAppProject('ios', ['<rootDir>/{apps/mobile,packages/ui}/**/*.test.ts?(x)']),
    createAppProject('android', ['<rootDir>/apps/mobile/tests/acceptance/*.test.tsx']),
  ],
}
