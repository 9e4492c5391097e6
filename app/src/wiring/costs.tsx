import type { ReactNode } from 'react';

export type CostsRoutes = Record<never, never>;

export const costsScreens = {};

export function CostsMoreRows(): ReactNode {
  return null;
}
