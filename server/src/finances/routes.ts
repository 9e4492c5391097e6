import { sortBy } from '@fleet/core/collections';
import { sumTotals, type Totals, totalsByCarAndMonth } from '@fleet/core/finances/totals';
import { toDecimal } from '@fleet/core/money/cents';
import * as field from '@fleet/core/records/fields';
import { z } from 'zod';
import { createRoutes, describe, queryOf, reading } from '../http/routes';
import { accountOf } from '../records/store';
import { moneyRecords } from './money-records';

const query = z
  .object({ from: field.day, to: field.day })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The last day cannot come before the first' });
const totals = z.object({ income: field.sum, expenses: field.sum, net: field.sum });
const reply = z.object({
  rows: z.array(totals.extend({ vehicleId: field.id.nullable(), month: z.string() })),
  total: totals,
});

function inDecimals({ income, expenses, net }: Totals): z.input<typeof totals> {
  return { income: toDecimal(income), expenses: toDecimal(expenses), net: toDecimal(net) };
}

export const financesRoutes = createRoutes();

describe(financesRoutes, 'get', '/finances', { summary: 'Totals by car and month', query, reply });
financesRoutes.get('/finances', async (c) => {
  const period = queryOf(c, query);
  const rows = await reading(c, async (scope) =>
    totalsByCarAndMonth(await moneyRecords(scope, period), period, (await accountOf(scope)).currency),
  );
  const inOrder = sortBy(rows, ({ vehicleId }) => vehicleId ?? '');
  return c.json({
    rows: inOrder.map((row) => ({ vehicleId: row.vehicleId, month: row.month, ...inDecimals(row) })),
    total: inDecimals(sumTotals(rows)),
  });
});
