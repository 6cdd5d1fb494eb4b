import { defineConfig } from "@playwright/test";

import { getLaunchOptions, PHONE_CONTEXT } from "./e2e/support/browser";

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  // Gestures depend on timing. A test that passes on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  use: {
    ...PHONE_CONTEXT,
    contextOptions: PHONE_CONTEXT,
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions(),
    screenshot: "only-on-failure",
  },
});
