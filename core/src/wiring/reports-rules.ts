export const reportsRules = {};
