export const supportRules = {};
