export const careRules = {};
