import type { ReactNode } from 'react';

export type StatementsRoutes = Record<never, never>;

export const statementsScreens = {};

export function StatementsMoreRows(): ReactNode {
  return null;
}
