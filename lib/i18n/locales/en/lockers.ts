export const lockers = {};
