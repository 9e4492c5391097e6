import { sumTotals, type Totals } from '@fleet/core/finances/totals';
import { toDecimal } from '@fleet/core/money/cents';
import * as field from '@fleet/core/records/fields';
import { z } from 'zod';
import { createRoutes, describe, queryOf, reading } from '../http/routes';
import { accountOf } from '../records/store';
import { findTotals } from './car-spreads';

const query = z
  .object({ from: field.day, to: field.day })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The last day cannot come before the first' });
const totals = z.object({ income: field.sum, expenses: field.sum, net: field.sum });
const reply = z.object({
  rows: z.array(totals.extend({ vehicleId: field.id.nullable(), month: z.string() })),
  total: totals,
});

/** By hand, as the schema would take longer over a large fleet's rows than all the rest of the request. */
function inDecimals(row: Totals): z.input<typeof totals> {
  return { ...row, income: toDecimal(row.income), expenses: toDecimal(row.expenses), net: toDecimal(row.net) };
}

export const financesRoutes = createRoutes();

describe(financesRoutes, 'get', '/finances', { summary: 'Totals by car and month', query, reply });
financesRoutes.get('/finances', async (c) => {
  const period = queryOf(c, query);
  const rows = await reading(c, async (scope) => findTotals(scope, period, (await accountOf(scope)).currency));
  return c.json({ rows: rows.map(inDecimals), total: inDecimals(sumTotals(rows)) });
});
