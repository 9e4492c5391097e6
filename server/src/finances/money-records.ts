import type { MoneyRecords } from '@fleet/core/finances/totals';
import { fromDecimal } from '@fleet/core/money/cents';
import type { Kind } from '@fleet/core/records/kinds';
import { addDays, type Period } from '@fleet/core/time/days';
import { type RawBuilder, sql } from 'kysely';
import { avoidSorting } from '../db/plans';
import type { Scope } from '../db/scope';

/** Just the columns that totals need, of the records that can touch a period. */
export async function moneyRecords(scope: Scope, { from, to }: Period): Promise<MoneyRecords> {
  const { tx, accountId } = scope;
  await avoidSorting(scope);

  /** A car's records come as one line of text, as the driver's cost is by the row. */
  async function read<Item>(
    kind: Kind,
    columns: string[],
    within: RawBuilder<unknown>,
    itemOf: (vehicleId: string | null, next: () => string) => Item,
  ): Promise<{ values(): Iterable<Item> }> {
    const { rows } = await sql<{ vehicleId: string | null; line: string }>`
      select vehicle_id, string_agg(concat(${sql.join(columns.map(sql.ref), sql`, ',', `)}), ',') as line
      from ${sql.table(kind)} where account_id = ${accountId} and ${within} group by vehicle_id`.execute(tx);
    // Made as they are summed, so that they are never all in memory.
    function* values(): Generator<Item> {
      for (const { vehicleId, line } of rows) {
        const cells = line.split(',');
        let at = 0;
        const next = (): string => cells[at++] ?? '';
        while (at < cells.length) yield itemOf(vehicleId, next);
      }
    }
    return { values };
  }

  const [trips, adjustments, expenses] = await Promise.all([
    read(
      'trips',
      ['pickupLocal', 'returnLocal', 'cancelledOn', 'grossAmount', 'platformFee'],
      sql`return_local >= ${from} and (pickup_local < ${addDays(to, 1)} or cancelled_on <= ${to})`,
      (vehicleId, next) => ({
        vehicleId,
        pickupLocal: next(),
        returnLocal: next(),
        cancelledOn: next() || null,
        grossAmount: fromDecimal(next()),
        platformFee: fromDecimal(next()),
      }),
    ),
    read('adjustments', ['date', 'amount'], sql`date between ${from} and ${to}`, (vehicleId, next) => ({
      vehicleId,
      date: next(),
      amount: fromDecimal(next()),
    })),
    read(
      'expenses',
      ['startDate', 'endDate', 'amount'],
      sql`end_date >= ${from} and start_date <= ${to}`,
      (vehicleId, next) => ({ vehicleId, startDate: next(), endDate: next(), amount: fromDecimal(next()) }),
    ),
  ]);
  return { trips, adjustments, expenses };
}
