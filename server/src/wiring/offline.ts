import type { Routes } from '../http/routes';
import type { Services } from '../services';

export type OfflineTables = Record<never, never>;

export const offlineOpenRoutes = (_services: Services): Routes[] => [];

export const offlineHostRoutes = (_services: Services): Routes[] => [];
