import type { address as english } from '../en/address';

export const address: typeof english = {};
