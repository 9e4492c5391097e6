export const schedule = ``;
