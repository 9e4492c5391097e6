import type { ReactNode } from 'react';

export type SupportRoutes = Record<never, never>;

export const supportScreens = {};

export function SupportMoreRows(): ReactNode {
  return null;
}
