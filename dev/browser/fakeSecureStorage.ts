import type { SecureStorage } from '@/lib/services/AppServices';

const KEY_PREFIX = 'preview.secure.';

export const fakeSecureStorage: SecureStorage = {
  getItem: (key) => Promise.resolve(localStorage.getItem(KEY_PREFIX + key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(KEY_PREFIX + key, value)),
  deleteItem: (key) => Promise.resolve(localStorage.removeItem(KEY_PREFIX + key)),
};
