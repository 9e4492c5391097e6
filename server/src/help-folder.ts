/** The host's manual. This file lies as deep in `src/` as the bundle does in `dist/`, so one path serves both. */
export const helpFolder = new URL('../../docs/help/', import.meta.url);
