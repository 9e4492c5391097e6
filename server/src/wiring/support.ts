import type { Routes } from '../http/routes';
import type { Services } from '../services';

export type SupportTables = Record<never, never>;

export const supportOpenRoutes = (_services: Services): Routes[] => [];

export const supportHostRoutes = (_services: Services): Routes[] => [];
