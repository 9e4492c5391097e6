export type CareDevice = Record<never, never>;
