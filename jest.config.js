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

const shared = {
  transformIgnorePatterns: [
    `/node_modules/(?!(${[...NATIVE_PACKAGES, ...ESM_PACKAGES].join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['/dist/_expo/'],
}

function createAppProject(platform, testMatch) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`)
  const babelTransform = Object.values(transform).find(Array.isArray)
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    transform: { '\\.mjs$': babelTransform },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/apps/mobile/tests/support/setup.tsx'],
  }
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'core',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/packages/core/**/*.test.ts', '<rootDir>/dev/!(contract)/**/*.test.ts'],
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
    },
    createAppProject('ios', ['<rootDir>/{apps/mobile,packages/ui}/**/*.test.ts?(x)']),
    createAppProject('android', ['<rootDir>/apps/mobile/tests/acceptance/*.test.tsx']),
  ],
}
