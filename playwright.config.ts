import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions, phoneViewport } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  // Most of a test is spent waiting for audio.
  workers: Math.max(3, availableParallelism()),
  reporter: 'list',
  use: { viewport: phoneViewport, launchOptions, serviceWorkers: 'block' },
});
