import type { Routes } from '../http/routes';
import type { ReceiptImagesTable } from '../receipts/images';
import { receiptRoutes } from '../receipts/routes';
import { recordRoutes } from '../records/routes';
import { addDueExpenses } from '../recurring-expenses/add-due-expenses';
import type { Job } from '../scheduler';
import type { Services } from '../services';

export const costsJobs: Job[] = [addDueExpenses];

export type CostsTables = { receiptImages: ReceiptImagesTable };

export const costsOpenRoutes = (_services: Services): Routes[] => [];

export const costsHostRoutes = (_services: Services): Routes[] => [
  recordRoutes('recurringExpenses'),
  recordRoutes('loans'),
  receiptRoutes,
];
