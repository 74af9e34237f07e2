import { defineConfig } from "@playwright/test";
import { launchOptions } from "./support/chromium";

export default defineConfig({
  globalSetup: "./support/globalSetup.ts",
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  retries: 0,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: [["list"], ["./support/screenshotReporter.ts"]],
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "UTC",
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions,
  },
  projects: [
    { name: "e2e", testDir: "specs" },
    { name: "bench", testDir: "bench", timeout: 900_000 },
    { name: "screenshots", testDir: "screenshots", use: { deviceScaleFactor: 2 } },
  ],
});
