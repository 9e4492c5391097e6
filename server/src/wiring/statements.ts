import type { Routes } from '../http/routes';
import type { Services } from '../services';

export type StatementsTables = Record<never, never>;

export const statementsOpenRoutes = (_services: Services): Routes[] => [];

export const statementsHostRoutes = (_services: Services): Routes[] => [];
