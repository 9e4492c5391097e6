import type { Instant } from '@fleet/core/time/zones';
import { archiveRoutes } from '../account/routes';
import { passwordChangeRoutes, passwordResetRoutes } from '../auth/password-routes';
import type { Owned } from '../db/tables';
import type { Routes } from '../http/routes';
import type { Services } from '../services';

export interface OfflineTables {
  resetCodes: Owned<{ hash: string; triesLeft: number; expiresAt: Instant }>;
}

export const offlineOpenRoutes = (services: Services): Routes[] => [passwordResetRoutes(services)];

export const offlineHostRoutes = (services: Services): Routes[] => [
  passwordChangeRoutes(services),
  archiveRoutes(services),
];
