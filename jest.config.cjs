// Three projects: `unit` and `views` need no server; `emulator` needs the stack that `npm test` starts.

const nodeProject = {
  testEnvironment: 'node',
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/functions/node_modules/'],
  transform: {
    '\\.m?js$': ['babel-jest', { configFile: false, targets: { node: 'current' }, presets: ['@babel/preset-env'] }]
  },
  transformIgnorePatterns: ['/node_modules/(?!(nanoid|@date-fns|@exodus|jose|uuid|p-limit|yocto-queue)/)']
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
      transformIgnorePatterns: [
        '/node_modules/(?!(@?react-native[^/]*|@shopify|@reduxjs|@date-fns|@dr.pogodin|@bam.tech|@redux-saga|' +
          'lucide-react-native|react-redux|redux-saga|immer|nanoid|date-fns|@exodus|p-limit|yocto-queue)/)'
      ],
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setup-views.js']
    }
  ]
}
