import { defineConfig } from "@playwright/test";
import { chromiumPath } from "./test/support/chromium";

export default defineConfig({
  testDir: "test/e2e",
  outputDir: ".cache/playwright",
  tsconfig: "tsconfig.json",
  reporter: "list",
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: "fr-FR",
    timezoneId: "Europe/Paris",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: chromiumPath() },
  },
});
