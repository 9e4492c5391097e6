import type { ReactNode } from 'react';

export type OfflineRoutes = Record<never, never>;

export const offlineScreens = {};

export function OfflineMoreRows(): ReactNode {
  return null;
}
