import type { Routes } from '../http/routes';
import type { Job } from '../scheduler';
import type { Services } from '../services';

export const careJobs: Job[] = [];

export type CareTables = Record<never, never>;

export const careOpenRoutes = (_services: Services): Routes[] => [];

export const careHostRoutes = (_services: Services): Routes[] => [];
