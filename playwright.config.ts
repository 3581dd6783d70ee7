import { defineConfig } from '@playwright/test';
import { launchOptions, phoneViewport } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: 'list',
  use: { viewport: phoneViewport, launchOptions, serviceWorkers: 'block' },
});
