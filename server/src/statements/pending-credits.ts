import type { Layout } from '@fleet/core/statements/layout';
import { REFUND_DAYS, saysRefund } from '@fleet/core/statements/refunds';
import { addDays, earlierOf, laterOf } from '@fleet/core/time/days';
import { describesReversal } from '@fleet/core/tolls/reversals';
import { sql } from 'kysely';
import type { Write } from '../records/write';
import { type PendingCredit, remember } from './memory';
import { createRow, type PlannedRow, type Planning } from './plan';
import { getLineText } from './toll-rows';

/** Stores the credits among `rows` that matched no purchase, because a later import may add the purchase. */
export function savePendingCredits(write: Write, rows: PlannedRow[], { kind, spending }: Layout): Promise<void> {
  const hasCarIdentifiers = rows.some(({ line }) => line.car);

  function isPending({ standing, description }: PlannedRow): boolean {
    if (kind === 'toll_statement') return standing === 'money_in' || (standing === 'top_up' && !hasCarIdentifiers);
    // Any other deposit is private data that is never ticked by default, so it is not stored.
    return kind === 'bank_statement' && standing === 'money_in' && saysRefund(description);
  }

  const entries = rows
    .filter(isPending)
    .map(
      ({ key, date, line, standing, vehicleId }) => [key, { kind, spending, date, line, standing, vehicleId }] as const,
    );
  return remember(write, 'credit', entries);
}

/** Returns the stored credits whose dates allow them to refund one of `rows`, numbered after the last of `rows`. */
export async function findPendingCredits(rows: PlannedRow[], { scope, layout }: Planning): Promise<PlannedRow[]> {
  const lastRow = rows.at(-1);
  if (!lastRow) return [];
  const dates = rows.map(({ date }) => date);
  const firstDate = dates.reduce(earlierOf);
  const lastDate = addDays(dates.reduce(laterOf), REFUND_DAYS);
  const credits = await scope.tx
    .selectFrom('statementMemory')
    .select(['key', sql<PendingCredit>`value`.as('value')])
    .where('accountId', '=', scope.accountId)
    .where('topic', '=', 'credit')
    .where(sql<boolean>`value ->> 'kind' = ${layout.kind} and value ->> 'date' between ${firstDate} and ${lastDate}`)
    .orderBy(sql`value ->> 'date'`)
    .orderBy('key')
    .execute();
  const rowKeys = new Set(rows.map(({ key }) => key));
  return credits
    .filter(({ key, value }) => !rowKeys.has(key) && !mayBeMisreadToll(value, layout))
    .map(({ key, value: { line, standing, vehicleId } }, index) => ({
      ...createRow(key, line, vehicleId),
      row: lastRow.row + 1 + index,
      standing,
      ticked: false,
      isFromEarlierFile: true,
    }));
}

/** An import with the wrong `spending` stores its tolls as credits, which must not reverse the corrected import. */
function mayBeMisreadToll({ kind, spending, line }: PendingCredit, layout: Layout): boolean {
  return kind === 'toll_statement' && spending !== layout.spending && !describesReversal(getLineText(line));
}
