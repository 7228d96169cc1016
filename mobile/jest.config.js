module.exports = {
  // On a cold cache, the first render also transforms React Native's lazily imported modules.
  testTimeout: 300_000,
  projects: ['jest-expo/ios', 'jest-expo/android'].map((preset) => ({
    preset,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  })),
};
