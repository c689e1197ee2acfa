const { existsSync } = require("node:fs");
const path = require("node:path");

const { defineConfig } = require("@playwright/test");

const PORT = Number(process.env.E2E_PORT ?? 8790);
const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error("No chromium on PATH. Install it or set CHROMIUM_PATH.");
  return executablePath;
}

const launchOptions = { executablePath: findChromium() };

module.exports = defineConfig({
  testDir: "tests/e2e",
  fullyParallel: true,
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: "dot",
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    // Chromium applies text-size-adjust, the stand-in for large system text, only in this mode.
    isMobile: true,
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: "reduce" },
    launchOptions,
  },
  projects: [
    { name: "e2e", testMatch: "*.spec.js", testIgnore: "layout.spec.js" },
    { name: "layout", testMatch: "layout.spec.js" },
    { name: "screenshots", testMatch: "screenshots.js", use: { deviceScaleFactor: 2 } },
    {
      name: "benchmarks",
      testDir: "benchmarks/browser",
      testMatch: "*.js",
      // --jitless would also disable the WebAssembly that SQLite needs.
      use: { launchOptions: { ...launchOptions, args: ["--js-flags=--max-opt=0"] } },
    },
  ],
  webServer: {
    cwd: "dev",
    command: `npx expo export --platform web --no-minify && npx expo serve --port ${PORT}`,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    port: PORT,
    timeout: 600_000,
  },
});
