const path = require('node:path')

const rootDir = path.resolve(__dirname, '../../..')
const alias = { '^@/(.*)$': '<rootDir>/src/$1' }

/** Packages that ship no CommonJS build, by the start of their names. Babel compiles them. */
const ES_MODULE_PACKAGES = [
  '@noble/hashes',
  'p-limit',
  'yocto-queue',
  'srt-parser-2',
  'ass-compiler',
  '@ctrl/video-filename-parser',
]
const NATIVE_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
]

function allPackagesExcept(names) {
  return `/node_modules/(?!${names.join('|')})`
}

const nodeProject = {
  rootDir,
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/{lib,stores,contract,dev,platform,faults}/**/*.test.ts'],
  moduleNameMapper: alias,
  transformIgnorePatterns: [allPackagesExcept(ES_MODULE_PACKAGES)],
}

/** Runs the `.tsx` tests of some folders of `test` under one platform's preset. */
function phoneProject(platform, folderGlob) {
  return {
    rootDir,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/test/${folderGlob}/**/*.test.tsx`],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      ...alias,
      // Its prebuilt files hold no worklets, so a swipe only works when compiled from source.
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      allPackagesExcept([...ES_MODULE_PACKAGES, ...NATIVE_PACKAGES]),
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/jest/nativeLibraries.ts',
      '<rootDir>/test/support/jest/phone.ts',
    ],
  }
}

module.exports = { nodeProject, phoneProject }
