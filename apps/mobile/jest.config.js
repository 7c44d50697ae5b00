const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify',
  'victory-native',
  'd3-',
  'internmap',
  'phosphor-react-native',
  'lottie-react-native',
  '@10play',
];

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // test/logic holds React-free code and runs in Vitest.
    testMatch: ['<rootDir>/test/{screens,adapters}/**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/test/support/environment.js',
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['@shopify/react-native-skia/jestSetup.js', '<rootDir>/test/support/setup.js'],
    transform: { '\\.mjs$': require(`jest-expo/${platform}/jest-preset`).transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
