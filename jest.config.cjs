// Three projects: `unit` and `views` need no server; `emulator` needs the stack that `npm test` starts.

// Packages that ship only ES modules or uncompiled source, as regular expressions.
const ES_MODULE_PACKAGES = ['@date-fns', '@exodus', 'jose', 'nanoid', 'p-limit', 'pretty-bytes', 'uuid', 'yocto-queue']
const REACT_NATIVE_PACKAGES = [
  '@?react-native[^/]*', '@bam.tech', '@dr.pogodin', '@redux-saga', '@reduxjs', '@shopify', 'date-fns', 'immer',
  'lucide-react-native', 'react-redux', 'react-router-native', 'redux-saga'
]

const ignoreAllPackagesBut = (packages) => [`/node_modules/(?!(${packages.join('|')})/)`]

const nodeProject = {
  testEnvironment: 'node',
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/functions/node_modules/'],
  transform: {
    '\\.m?js$': ['babel-jest', { configFile: false, targets: { node: 'current' }, presets: ['@babel/preset-env'] }]
  },
  transformIgnorePatterns: ignoreAllPackagesBut(ES_MODULE_PACKAGES)
}

module.exports = {
  testTimeout: 60000,
  projects: [
    { ...nodeProject, displayName: 'unit', testMatch: ['<rootDir>/test/unit/**/*.test.js'] },
    {
      ...nodeProject,
      displayName: 'emulator',
      testMatch: ['<rootDir>/test/{rules,functions,sync}/**/*.test.js'],
      setupFiles: ['<rootDir>/test/support/setup-emulator.js']
    },
    {
      displayName: 'views',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/{views,native}/**/*.test.js'],
      modulePathIgnorePatterns: nodeProject.modulePathIgnorePatterns,
      resolver: 'react-native-reanimated/jest/resolver',
      transform: { '\\.m?js$': 'babel-jest' },
      transformIgnorePatterns: ignoreAllPackagesBut([...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES]),
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setup-views.js']
    }
  ]
}
