import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  test: {
    include: ["src/**/*.test.js", "plugins/**/*.test.js"],
    setupFiles: ["tests/support/vitestSetup.js"],
    testTimeout: 60_000,
  },
});
