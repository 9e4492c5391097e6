export const mailRules = {};
