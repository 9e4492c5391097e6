import type { Routes } from '../http/routes';
import type { Services } from '../services';

export type MailTables = Record<never, never>;

export const mailOpenRoutes = (_services: Services): Routes[] => [];

export const mailHostRoutes = (_services: Services): Routes[] => [];
