import { randomInt } from 'node:crypto';
import { test as baseTest, expect } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { en } from '@/lib/i18n/locales/en';
import { tr } from '@/lib/i18n/locales/tr';
import type { Settings } from '@/lib/settings/settingsStore';

import { ApiClient } from './api';
import { App } from './app';
import { Network } from './network';

export type AppOptions = Settings;

type Fixtures = {
  api: ApiClient;
  app: App;
  clientHeaders: Record<string, string>;
  network: Network;
  operator: ApiClient;
  t: TFunction;
};

/** An address in 198.18.0.0/15, the range reserved for testing. It is only ever a header value. */
function generateClientIp() {
  return `198.${randomInt(18, 20)}.${randomInt(256)}.${randomInt(256)}`;
}

export const test = baseTest.extend<AppOptions & Fixtures>({
  language: ['en', { option: true }],
  theme: ['system', { option: true }],

  clientHeaders: async ({ language }, use) => {
    await use({ 'Accept-Language': language, 'X-Forwarded-For': generateClientIp() });
  },

  api: async ({ clientHeaders }, use) => {
    await use(new ApiClient(process.env.E2E_API_URL!, clientHeaders));
  },

  operator: async ({ api }, use) => {
    await use(api.asOperator());
  },

  network: [
    async ({ page, api, clientHeaders }, use) => {
      const network = new Network(page, api.url);
      await network.interceptTraffic({ 'X-Forwarded-For': clientHeaders['X-Forwarded-For'] });
      await use(network);
    },
    { auto: true },
  ],

  app: async ({ page, api, language, theme }, use) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    // React reports an error that an error boundary caught only to the console.
    page.on('console', (message) => {
      if (message.type() === 'error' && /^\w*Error: /.test(message.text())) {
        pageErrors.push(message.text());
      }
    });
    await use(new App(page, api, process.env.E2E_PREVIEW_URL!, { language, theme }));
    expect(pageErrors, 'Errors thrown in the page').toEqual([]);
  },

  t: async ({ language }, use) => {
    await use(
      await createInstance().init({
        resources: { en: { translation: en }, tr: { translation: tr } },
        lng: language,
        interpolation: { escapeValue: false },
      }),
    );
  },
});

export { expect };
