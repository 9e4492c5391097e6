import type { ReactNode } from 'react';

export type ScheduleRoutes = Record<never, never>;

export const scheduleScreens = {};

export function ScheduleMoreRows(): ReactNode {
  return null;
}
