import type { Routes } from '../http/routes';
import { recordRoutes } from '../records/routes';
import type { Services } from '../services';

export type ScheduleTables = Record<never, never>;

export const scheduleOpenRoutes = (_services: Services): Routes[] => [];

export const scheduleHostRoutes = (_services: Services): Routes[] => [
  recordRoutes('blocks'),
  recordRoutes('tasks'),
  recordRoutes('partners'),
  recordRoutes('partnerShares'),
  recordRoutes('partnerPayments'),
  recordRoutes('partnerStatements'),
];
