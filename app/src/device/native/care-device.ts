export const careDevice = {};
