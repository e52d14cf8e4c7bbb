import type { postalCodes as english } from '../en/postalCodes';

export const postalCodes: typeof english = {};
