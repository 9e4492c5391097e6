export const costs = ``;
