function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ["<rootDir>/tests/{acceptance,screens}/**/*.test.jsx"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
    // Timers fire only when a test advances them, so no update happens outside act().
    fakeTimers: {
      enableGlobally: true,
      doNotFake: ["hrtime", "nextTick", "performance", "queueMicrotask", "setImmediate"],
    },
    setupFilesAfterEnv: ["<rootDir>/tests/support/jestSetup.js"],
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  maxWorkers: "100%",
  // Each test file retains its copy of React Native, and a worker with a large heap exits too slowly.
  workerIdleMemoryLimit: "1GB",
  // With an empty cache, the first test also waits for Babel to transform React Native.
  testTimeout: 300_000,
};
