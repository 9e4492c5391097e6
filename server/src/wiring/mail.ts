import type { Sighting } from '@fleet/core/payouts/payout';
import type { Instant } from '@fleet/core/time/zones';
import type { Owned } from '../db/tables';
import type { Routes } from '../http/routes';
import { historyRoutes, importRoutes } from '../imports/routes';
import { mailRoutes } from '../mail/routes';
import { readOnlyRoutes } from '../records/routes';
import type { Services } from '../services';

export interface MailTables {
  mails: Owned<{ id: string; raw: Buffer; receivedAt: Instant }>;
  payoutSightings: Owned<Omit<Sighting, 'amount'> & { platformName: string; amount: string }>;
}

export const mailOpenRoutes = (_services: Services): Routes[] => [importRoutes];

export const mailHostRoutes = (_services: Services): Routes[] => [historyRoutes, mailRoutes, readOnlyRoutes('payouts')];
