import type { Routes } from '../http/routes';
import type { Services } from '../services';

export type ScheduleTables = Record<never, never>;

export const scheduleOpenRoutes = (_services: Services): Routes[] => [];

export const scheduleHostRoutes = (_services: Services): Routes[] => [];
