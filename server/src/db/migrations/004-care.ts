export const care = ``;
