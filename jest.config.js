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
  testTimeout: 120_000,
};
