import type { Notification } from '@fleet/core/notifications/notification';
import type { Instant } from '@fleet/core/time/zones';
import type { Owned } from '../db/tables';
import type { Routes } from '../http/routes';
import { notificationRoutes } from '../notifications/routes';
import { readOnlyRoutes, recordRoutes } from '../records/routes';
import { announceReminders } from '../reminders/reminders';
import { reminderRoutes } from '../reminders/routes';
import type { Job } from '../scheduler';
import type { Services } from '../services';

export const careJobs: Job[] = [announceReminders];

export interface CareTables {
  notifications: Owned<Notification & { version: number }>;
  devices: Owned<{ id: string; token: string; name: string; registeredAt: Instant }>;
}

export const careOpenRoutes = (_services: Services): Routes[] => [];

export const careHostRoutes = (_services: Services): Routes[] => [
  recordRoutes('maintenance'),
  recordRoutes('ownReminders'),
  readOnlyRoutes('readings'),
  reminderRoutes,
  notificationRoutes,
];
