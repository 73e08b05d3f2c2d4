import { defineConfig } from '@playwright/test';
import { APP_URL, launchOptions } from './test/e2e/support/browser.js';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'test-results/e2e',
  reporter: [['list'], ['json', { outputFile: 'test-results/e2e.json' }]],
  // The tests share the server's clock, and move it.
  workers: 1,
  retries: 0,
  forbidOnly: true,
  timeout: 300_000,
  expect: { timeout: 20_000 },
  use: { launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
  webServer: {
    command: 'node test/e2e/support/serve.js',
    url: APP_URL,
    reuseExistingServer: !process.env.CI,
    timeout: 900_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
  },
});
