import { defineConfig } from "@playwright/test";

export default defineConfig({
  globalSetup: "./buildWebApp.js",
  outputDir: "../../test-results",
  fullyParallel: true,
  workers: 2,
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { actionTimeout: 20_000 },
  reporter: "list",
  projects: [
    { name: "app", testIgnore: "relay.spec.js" },
    { name: "relay", testMatch: "relay.spec.js" },
  ],
});
