export type CostsDevice = Record<never, never>;
