export const scheduleRules = {};
