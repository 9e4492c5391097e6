import type { MoneyRecords } from '@fleet/core/finances/totals';
import type { Cents } from '@fleet/core/money/cents';
import { addDays, type Period } from '@fleet/core/time/days';
import { type AliasedRawBuilder, sql } from 'kysely';
import type { Scope } from '../db/scope';

function cents<Column extends string>(column: Column): AliasedRawBuilder<Cents, Column> {
  return sql<Cents>`(${sql.ref(column)} * 100)::bigint`.as(column);
}

/** Just the columns that totals need, of the records that can touch a period. */
export async function moneyRecords({ tx, accountId }: Scope, { from, to }: Period): Promise<MoneyRecords> {
  return {
    trips: await tx
      .selectFrom('trips')
      .select(['vehicleId', 'pickupLocal', 'returnLocal', 'cancelledOn', cents('grossAmount'), cents('platformFee')])
      .where('accountId', '=', accountId)
      .where('returnLocal', '>=', from)
      .where((where) => where('pickupLocal', '<', addDays(to, 1)).or('cancelledOn', '<=', to))
      .execute(),
    adjustments: await tx
      .selectFrom('adjustments')
      .select(['vehicleId', 'date', cents('amount')])
      .where('accountId', '=', accountId)
      .where((where) => where.between('date', from, to))
      .execute(),
    expenses: await tx
      .selectFrom('expenses')
      .select(['vehicleId', 'startDate', 'endDate', cents('amount')])
      .where('accountId', '=', accountId)
      .where('endDate', '>=', from)
      .where('startDate', '<=', to)
      .execute(),
  };
}
