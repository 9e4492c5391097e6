export const statementsRules = {};
