export const offlineRules = {};
