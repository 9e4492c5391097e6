import type { ReactNode } from 'react';

export type CareRoutes = Record<never, never>;

export const careScreens = {};

export function CareMoreRows(): ReactNode {
  return null;
}
