import type { Routes } from '../http/routes';
import { pdfRoutes } from '../pdf/routes';
import type { Services } from '../services';

export type ReportsTables = Record<never, never>;

export const reportsOpenRoutes = (_services: Services): Routes[] => [];

export const reportsHostRoutes = (services: Services): Routes[] => [pdfRoutes(services)];
