import type { ReactNode } from 'react';

export type ReportsRoutes = Record<never, never>;

export const reportsScreens = {};

export function ReportsMoreRows(): ReactNode {
  return null;
}
