import { defineConfig } from '@playwright/test';
import { clamp } from 'es-toolkit';
import { availableParallelism } from 'node:os';
import { chromiumOptions, PHONE_WINDOW } from './dev/browser/chromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  globalSetup: './test/browser/support/serveFirst.ts',
  fullyParallel: true,
  workers: clamp(availableParallelism() - 1, 2, 4),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE_WINDOW,
    // Workers read this file again, after the global setup has set it.
    baseURL: process.env.PREVIEW_URL,
    launchOptions: chromiumOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
