export const servicePoints = {};
