import type { Notification } from '@fleet/core/notifications/notification';
import type { Owned } from '../db/tables';
import type { Routes } from '../http/routes';
import type { Job } from '../scheduler';
import type { Services } from '../services';

export const careJobs: Job[] = [];

export interface CareTables {
  notifications: Owned<Notification & { version: number }>;
}

export const careOpenRoutes = (_services: Services): Routes[] => [];

export const careHostRoutes = (_services: Services): Routes[] => [];
