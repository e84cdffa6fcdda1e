import { defineConfig } from '@playwright/test';

import { launchOptions } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  workers: 2,
  // Some acceptance checks allow two seconds, which a stall on a shared machine can use up.
  retries: process.env.CI ? 2 : 0,
  fullyParallel: true,
  reporter: 'list',
  use: { viewport: { width: 390, height: 844 }, locale: 'en-US', launchOptions },
});
