import type { consignments as english } from '../en/consignments';

export const consignments: typeof english = {};
