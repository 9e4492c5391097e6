import type { Routes } from '../http/routes';
import type { Job } from '../scheduler';
import type { Services } from '../services';

export const costsJobs: Job[] = [];

export type CostsTables = Record<never, never>;

export const costsOpenRoutes = (_services: Services): Routes[] => [];

export const costsHostRoutes = (_services: Services): Routes[] => [];
