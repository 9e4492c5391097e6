export const support = ``;
