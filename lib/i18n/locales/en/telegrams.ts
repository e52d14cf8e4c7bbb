export const telegrams = {};
