import type { servicePoints as english } from '../en/servicePoints';

export const servicePoints: typeof english = {};
