import { z } from 'zod';
import { reportCounts } from '../imports/upload';
import * as field from '../records/fields';

/** What Turo's ledger export does to an account. `created` and `unchanged` count its rows. */
export const ledgerReport = reportCounts.extend({
  kind: z.literal('ledger'),
  period: z.object({ from: field.day, to: field.day }),
  total: field.sum.describe('Of the Earnings column.'),
  paidOut: field.sum.describe('Of the Payment column.'),
  payouts: z.int(),
  tripsPaid: z.int().describe('The trips that its rows turn from pending to paid.'),
  unknownTrips: z.int().describe('The reservations that have no trip yet.'),
});
export type LedgerReport = z.output<typeof ledgerReport>;
