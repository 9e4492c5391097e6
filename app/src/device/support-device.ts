export type SupportDevice = Record<never, never>;
