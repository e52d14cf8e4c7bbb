import type { savedItems as english } from '../en/savedItems';

export const savedItems: typeof english = {};
