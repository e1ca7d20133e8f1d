// Packages that ship only ES modules, or untranspiled React Native code.
const transformedPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@mediabunny',
  '@react-navigation',
  '@shopify/flash-list',
  'onnx-buf',
  'p-limit',
  'pretty-bytes',
  'yocto-queue',
]

const sharedOptions = {
  testEnvironment: '<rootDir>/test/jest/environment.js',
  transformIgnorePatterns: [
    `node_modules/(?!(${transformedPackages.join('|')})/)`,
  ],
  setupFilesAfterEnv: ['<rootDir>/test/jest/cleanup.ts'],
}

// Node runs async generators and classes natively, so only types and modules
// are transformed.
const nodeOptions = {
  ...sharedOptions,
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: [
          '@babel/plugin-transform-dynamic-import',
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...nodeOptions,
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,model,dev,test}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/model/'],
    },
    {
      ...nodeOptions,
      displayName: 'model',
      testMatch: ['<rootDir>/test/model/**/*.test.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
      testEnvironmentOptions: {
        customExportConditions: ['require', 'react-native'],
      },
      setupFiles: ['<rootDir>/test/jest/setupScreens.ts'],
      testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    },
  ],
}
