import type { Page } from '@playwright/test';

import type { Settings } from '@/lib/settings/settingsStore';

import type { ApiClient, Member } from './api';

type StorageItems = Record<string, string>;

type InstallOptions = {
  /** The deep link after `turna://`, such as `shipment/KP04821937465`. */
  path?: string;
  /** More localStorage items, such as `{ 'preview.cameraPermission': 'denied' }`. */
  storage?: StorageItems;
};
type OpenOptions = InstallOptions & Partial<Settings>;

/** The format of zustand's persist middleware. */
function serializeStore(state: object) {
  return JSON.stringify({ state, version: 0 });
}

/** Starts the app in the browser preview. Each `open` method replaces everything it has stored. */
export class App {
  constructor(
    private readonly page: Page,
    private readonly api: ApiClient,
    private readonly previewUrl: string,
    private readonly defaultSettings: Settings,
  ) {}

  /** Nobody has signed in or chosen to continue as a guest. */
  async openFreshInstall(options: OpenOptions = {}) {
    await this.open(options, {});
  }

  async openAsGuest(options: OpenOptions = {}) {
    await this.open(options, { auth: serializeStore({ status: 'guest', user: null }) });
  }

  /** Registers a new member unless `member` is given. */
  async openAsMember(options: OpenOptions & { member?: Member } = {}) {
    const member = options.member ?? (await this.api.registerMember());
    await this.open(options, {
      auth: serializeStore({ status: 'member', user: member.user }),
      'preview.secure.authToken': member.token,
    });
    return member;
  }

  /** Starts the app again with what it has stored, optionally at a deep link. */
  async restart(path = '') {
    await this.page.goto(new URL(path, this.previewUrl).href);
    await this.page.locator('#root > *').first().waitFor({ state: 'attached' });
  }

  readStorage(key: string) {
    return this.page.evaluate((storageKey) => localStorage.getItem(storageKey), key);
  }

  private async open({ path, storage, ...settings }: OpenOptions, sessionItems: StorageItems) {
    const { language, theme } = { ...this.defaultSettings, ...settings };
    const items = {
      'preview.apiUrl': this.api.url,
      settings: serializeStore({ language, theme }),
      ...sessionItems,
      ...storage,
    };
    // A static file gives access to the preview's storage without starting the app.
    await this.page.goto(`${this.previewUrl}/metadata.json`);
    await this.page.evaluate((entries) => {
      localStorage.clear();
      for (const [key, value] of entries) localStorage.setItem(key, value);
    }, Object.entries(items));
    await this.restart(path);
  }
}
