export const costsRules = {};
