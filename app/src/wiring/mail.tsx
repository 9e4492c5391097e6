import type { ReactNode } from 'react';

export type MailRoutes = Record<never, never>;

export const mailScreens = {};

export function MailMoreRows(): ReactNode {
  return null;
}
