import { adjustmentSpread, adjustments } from '@fleet/core/adjustments/adjustment';
import { chunks, groupBy, sortBy } from '@fleet/core/collections';
import { expenseSpread, expenses } from '@fleet/core/expenses/expense';
import { type PackedSpreads, pack, tallySpreads } from '@fleet/core/finances/tally';
import type { CarMonth } from '@fleet/core/finances/totals';
import type { Spread } from '@fleet/core/money/spread';
import type { Period } from '@fleet/core/time/days';
import { trips } from '@fleet/core/trips/trip';
import { tripSpread } from '@fleet/core/trips/trip-days';
import { sql } from 'kysely';
import { prefetchEach } from '../db/prefetch';
import type { Scope } from '../db/scope';
import { upsert } from '../db/upsert';
import { inTurns } from '../in-turns';
import { findParts, type PartSchema, selectFields } from '../records/store';

/** The records of a whole fleet, arriving at once, would hold up other requests. */
const CARS_AT_ONCE = 10;

type MoneyKind = 'trips' | 'adjustments' | 'expenses';

/**
 * The spreads of one car's records of one kind, in one row. PostgreSQL's cost is by the row, and merely to visit
 * a large fleet's records takes longer than all the rest of a report.
 */
export interface SpreadsRow {
  kind: MoneyKind;
  /** The car's id, or empty for records with no car. */
  car: string;
  /** A trigger sets it to null when one of the records changes. */
  spreads: PackedSpreads | null;
}

/** Returns a function that computes the rows of `kind` for the given cars from their records. */
function createPacker<Money extends { vehicleId: string | null }>(
  kind: MoneyKind,
  schema: PartSchema<Money>,
  getSpread: (record: NoInfer<Money>) => Spread,
): (scope: Scope, carIds: string[]) => Promise<SpreadsRow[]> {
  async function loadRecords(scope: Scope, carIds: string[]): Promise<Money[]> {
    const assigned = await findParts(scope, kind, schema, { vehicleId: { oneOf: carIds.filter(Boolean) } });
    const unassigned = carIds.includes('') ? await findParts(scope, kind, schema, { vehicleId: null }) : [];
    return [...assigned, ...unassigned];
  }

  return async (scope, carIds) => {
    const spreadsByCar = new Map(carIds.map((carId): [string, number[]] => [carId, []]));
    for await (const records of prefetchEach(chunks(carIds, CARS_AT_ONCE), (batch) => loadRecords(scope, batch)))
      await inTurns(records, (record) => pack(spreadsByCar.get(record.vehicleId ?? '') ?? [], getSpread(record)));
    return Array.from(spreadsByCar, ([car, spreads]) => ({ kind, car, spreads }));
  };
}

// The triggers watch these same columns: see `watch_spreads` in the migrations.
const tripMoney = trips.record.pick({
  vehicleId: true,
  pickupLocal: true,
  returnLocal: true,
  cancelledOn: true,
  grossAmount: true,
  platformFee: true,
});
const adjustmentMoney = adjustments.record.pick({ vehicleId: true, date: true, amount: true });
const expenseMoney = expenses.record.pick({ vehicleId: true, startDate: true, endDate: true, amount: true });

const packers = {
  trips: createPacker('trips', tripMoney, tripSpread),
  adjustments: createPacker('adjustments', adjustmentMoney, adjustmentSpread),
  expenses: createPacker('expenses', expenseMoney, expenseSpread),
};

function rowsOf({ tx, accountId }: Scope, condition = sql`true`): Promise<SpreadsRow[]> {
  return selectFields(
    tx,
    ['kind', 'car', 'spreads'],
    sql`car_spreads where account_id = ${accountId} and ${condition}`,
  );
}

async function recomputeRows(scope: Scope, staleRows: SpreadsRow[]): Promise<SpreadsRow[]> {
  const rows: SpreadsRow[] = [];
  for (const [kind, rowsOfKind] of groupBy(staleRows, (row) => row.kind)) {
    const carIds = rowsOfKind.map(({ car }) => car);
    rows.push(...(await packers[kind](scope, carIds)));
  }
  return rows;
}

/** Ends each write, so that no reader has to do it. */
export async function refillSpreads(scope: Scope): Promise<void> {
  const emptied = await rowsOf(scope, sql`spreads is null`);
  await upsert(scope, 'carSpreads', ['kind', 'car'], await recomputeRows(scope, emptied));
}

/** In the order of the cars' ids, then by month. */
export async function findTotals(scope: Scope, period: Period, currency: string): Promise<CarMonth[]> {
  const stored = await rowsOf(scope);
  const emptied = stored.filter(({ spreads }) => !spreads);
  const rows = sortBy([...stored, ...(await recomputeRows(scope, emptied))], ({ car }) => car);
  const cars = rows.map(({ kind, car, spreads }) => ({
    vehicleId: car || null,
    isIncome: kind !== 'expenses',
    spreads: spreads ?? [],
  }));
  return tallySpreads(cars, period, currency);
}
