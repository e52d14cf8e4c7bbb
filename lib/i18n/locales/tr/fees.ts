import type { fees as english } from '../en/fees';

export const fees: typeof english = {};
