import type { lockers as english } from '../en/lockers';

export const lockers: typeof english = {};
