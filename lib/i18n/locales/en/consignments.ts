export const consignments = {};
