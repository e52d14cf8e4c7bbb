import type { telegrams as english } from '../en/telegrams';

export const telegrams: typeof english = {};
