export const supportDevice = {};
