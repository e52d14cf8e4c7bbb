export const savedItems = {};
