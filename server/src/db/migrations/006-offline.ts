export const offline = ``;
