export const costsDevice = {};
