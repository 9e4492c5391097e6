import type { Layout } from '@fleet/core/statements/layout';
import { REFUND_DAYS, saysRefund } from '@fleet/core/statements/refunds';
import { addDays, type Day, earlierOf, laterOf } from '@fleet/core/time/days';
import { describesReversal } from '@fleet/core/tolls/reversals';
import { sql } from 'kysely';
import { digestOf } from '../digest';
import type { Write } from '../records/write';
import { type PendingCredit, remember } from './memory';
import { createRow, type PlannedRow, type Planning } from './plan';
import { getLineText } from './toll-rows';

export interface StoredCredit {
  key: string;
  value: PendingCredit;
  /** The key that the same row has in this import, if its file is being imported again with another layout. */
  newKey?: string;
}

function getLayoutDigest({ layout, options }: Planning): string {
  return digestOf([options.dateOrder, ...Object.entries(layout.columns).sort()].join('\n'));
}

/** The dates of the credits that can refund one of `rows`, which is not empty. */
function getRefundPeriod(rows: PlannedRow[]): { firstDate: Day; lastDate: Day } {
  const dates = rows.map(({ date }) => date);
  return { firstDate: dates.reduce(earlierOf), lastDate: addDays(dates.reduce(laterOf), REFUND_DAYS) };
}

/**
 * Returns the stored credits of this statement kind that can refund one of `rows`, or can be one of them under another
 * layout, which may change its date but not its absolute amount. Omits those with the key of one of `rows`.
 */
export async function findStoredCredits(rows: PlannedRow[], planning: Planning): Promise<StoredCredit[]> {
  const { scope, layout } = planning;
  if (rows.length === 0) return [];
  const { firstDate, lastDate } = getRefundPeriod(rows);
  const amounts = [...new Set(rows.map(({ amount }) => amount))];
  const credits = await scope.tx
    .selectFrom('statementMemory')
    .select(['key', sql<PendingCredit>`value`.as('value')])
    .where('accountId', '=', scope.accountId)
    .where('topic', '=', 'credit')
    .where(sql<boolean>`value ->> 'kind' = ${layout.kind}`)
    .where(
      sql<boolean>`(value ->> 'date' between ${firstDate} and ${lastDate}
        or abs((value -> 'line' ->> 'amount')::bigint) = any(${amounts}))`,
    )
    .orderBy(sql`value ->> 'date'`)
    .orderBy('key')
    .execute();
  if (credits.length === 0) return [];
  const rowKeys = new Set(rows.map(({ key }) => key));
  const rowsByNumber = new Map(rows.map((row) => [row.row, row]));
  const currentLayoutDigest = getLayoutDigest(planning);

  function findNewKey({ line, spending, layoutDigest = currentLayoutDigest }: PendingCredit): string | undefined {
    const row = rowsByNumber.get(line.row);
    if (row?.amount !== Math.abs(line.amount)) return undefined;
    const hasSameTime = row.line.start === line.start;
    const hasSameText = getLineText(row.line) === getLineText(line);
    const isSameRow =
      row.line.amount === line.amount
        ? layoutDigest !== currentLayoutDigest && (hasSameTime || hasSameText)
        : spending !== layout.spending && hasSameTime && hasSameText;
    return isSameRow ? row.key : undefined;
  }

  return credits
    .filter(({ key }) => !rowKeys.has(key))
    .map((credit) => ({ ...credit, newKey: findNewKey(credit.value) }));
}

/** Returns the `credits` whose dates allow them to refund one of `rows`, numbered after the last of `rows`. */
export function listPendingRows(rows: PlannedRow[], credits: StoredCredit[], { layout, cars }: Planning): PlannedRow[] {
  const lastRow = rows.at(-1);
  if (!lastRow) return [];
  const { firstDate, lastDate } = getRefundPeriod(rows);
  return credits
    .filter(({ value }) => value.date >= firstDate && value.date <= lastDate)
    .filter(({ value, newKey }) => !newKey && value.standing !== 'imported' && !mayBeMisreadToll(value, layout))
    .map(({ key, value: { line, standing, vehicleId } }, index) => ({
      ...createRow(key, line, cars.exists(vehicleId) ? vehicleId : cars.carOf(line)),
      row: lastRow.row + 1 + index,
      standing,
      ticked: false,
      isFromEarlierFile: true,
    }));
}

/** An import with the wrong `spending` stores its tolls as credits, which must not reverse the tolls of later files. */
function mayBeMisreadToll({ kind, spending, line, hasReliableSign }: PendingCredit, layout: Layout): boolean {
  if (kind !== 'toll_statement' || hasReliableSign) return false;
  return spending !== layout.spending && !describesReversal(getLineText(line));
}

/**
 * Stores the credits among `rows` that matched no purchase, because a later import may add the purchase.
 * Each of `storedCredits` that has a `newKey` stops being pending.
 */
export async function savePendingCredits(
  write: Write,
  rows: PlannedRow[],
  storedCredits: StoredCredit[],
  planning: Planning,
): Promise<void> {
  const { kind, spending } = planning.layout;
  const layoutDigest = getLayoutDigest(planning);
  const hasCarIdentifiers = rows.some(({ line }) => line.car);

  function isPending({ standing, description }: PlannedRow): boolean {
    if (kind === 'toll_statement') return standing === 'money_in' || (standing === 'top_up' && !hasCarIdentifiers);
    // Any other deposit is private data that is never ticked by default, so it is not stored.
    return kind === 'bank_statement' && standing === 'money_in' && saysRefund(description);
  }

  const pendingRows = rows.filter(isPending);
  // A refund of an existing expense is stored only so that `findStoredCredits` identifies it under another layout.
  const settledRows = rows
    .filter(({ standing, ticked, recordId }) => standing === 'refund' && ticked && recordId)
    .map((row): PlannedRow => ({ ...row, standing: 'imported' }));
  const chargeCount = rows.filter(({ line }) => line.amount > 0).length;
  const hasReliableSign = pendingRows.length <= Math.max(chargeCount, 1);
  const entries = new Map<string, PendingCredit>();
  for (const { key, value, newKey } of storedCredits) if (newKey) entries.set(key, { ...value, standing: 'imported' });
  for (const { key, date, line, standing, vehicleId } of [...pendingRows, ...settledRows])
    entries.set(key, { kind, spending, date, line, standing, vehicleId, layoutDigest, hasReliableSign });
  await remember(write, 'credit', entries);
}
