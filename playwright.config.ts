import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import type { AppOptions } from './e2e/support/fixtures';

const screenshotFiles = { testDir: 'e2e/screenshots', testMatch: '*.ts' };

export default defineConfig<AppOptions>({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Istanbul',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'light-en',
      ...screenshotFiles,
      use: { language: 'en', theme: 'light', deviceScaleFactor: 2 },
    },
    {
      name: 'dark-tr',
      ...screenshotFiles,
      use: { language: 'tr', theme: 'dark', deviceScaleFactor: 2 },
    },
  ],
});
