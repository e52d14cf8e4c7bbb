export const postalCodes = {};
