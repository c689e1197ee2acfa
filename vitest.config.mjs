import { defineConfig } from "vitest/config";

const ADAPTER_TESTS = "src/adapters/**/*.test.js";

export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  test: {
    setupFiles: ["tests/support/vitestSetup.js"],
    testTimeout: 60_000,
    maxWorkers: "100%",
    projects: [
      { extends: true, test: { name: "adapters", include: [ADAPTER_TESTS] } },
      {
        extends: true,
        test: {
          name: "app",
          include: ["src/**/*.test.js", "plugins/**/*.test.js"],
          exclude: [ADAPTER_TESTS],
          // Only adapter tests mock modules, so these can share the loaded ones.
          isolate: false,
        },
      },
    ],
  },
});
