const aliases = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' }

const esmPackages =
  'htmlparser2|domhandler|domutils|domelementtype|dom-serializer|entities|any-ascii|@exodus|@noble'

/** Logic runs on plain Node, with storage and files in memory. */
const logic = {
  displayName: 'logic',
  testMatch: ['<rootDir>/{src,cli,test}/**/*.test.ts'],
  testPathIgnorePatterns: ['\\.phone\\.test\\.'],
  transform: { '\\.(ts|m?js)$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${esmPackages})/)`],
  testEnvironmentOptions: { customExportConditions: ['node', 'node-addons', 'module-sync'] },
  moduleNameMapper: {
    '^@/platform/(keyValue|files|ids|secrets)$': '<rootDir>/test/fakes/$1',
    '^@/platform/digest$': '<rootDir>/src/platform/digest.web',
    ...aliases,
  },
  sandboxInjectedGlobals: ['Math'],
}

/** Screens and the phone's side of each seam run under each phone's preset. */
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,test}/**/*.phone.test.{ts,tsx}'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!(@?react-native|@?expo|@epubjs|@gorhom|@shopify|standard-navigation|${esmPackages}))`,
  ],
  moduleNameMapper: { '\\.(epub|m4b)$': '<rootDir>/test/fakes/asset.js', ...aliases },
})

module.exports = { projects: [logic, phone('ios'), phone('android')], testTimeout: 60_000 }
