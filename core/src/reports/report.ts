import type { Account } from '../account/account';
import { groupBy, sumOf } from '../collections';
import { categories } from '../expenses/expense';
import { totalsOfShares } from '../finances/shares';
import type { Totals } from '../finances/totals';
import type { Cents } from '../money/cents';
import type { Books } from '../records/books';
import { type Day, earlierOf, type Period } from '../time/days';
import type { Vehicle } from '../vehicles/vehicle';
import { unpaidTrips } from './by-day-paid';
import type { Entry } from './entry';
import { incomeLines, type LineKey, lines } from './lines';
import { periodBefore } from './periods';
import { coveredBy, entriesIn, type ReportScope } from './scope';

export interface LineTotal {
  key: LineKey;
  name: string;
  amount: Cents;
  before: Cents;
}

/** A car, or with a null `vehicleId` the Unassigned income or the Fleet-wide expenses. */
export interface CarRow extends Totals {
  vehicleId: string | null;
  only?: 'income' | 'expenses';
  name: string;
  plate: string | null;
  netBefore: Cents;
}

/** The screen and every export render this, and add up nothing themselves. */
export interface Report extends ReportScope {
  account: Account;
  preparedOn: Day;
  entries: Entry[];
  total: Totals;
  before: Totals & { period: Period };
  income: LineTotal[];
  expenses: LineTotal[];
  cars: CarRow[];
  /** What the choice of cars leaves out. */
  leftOut: { otherCars: Totals & { count: number }; unassigned: Cents; fleetWide: Cents };
  /** By day paid: how many trips count on their return date, for want of a paid date. */
  assumedTrips: number;
  /** By day paid: what is still owed on the trips that have ended in the period. */
  unpaid: { trips: number; amount: Cents };
}

export function buildReport(books: Books, scope: ReportScope, account: Account, today: Day): Report {
  const { period, basis, vehicleIds } = scope;
  const isCovered = coveredBy(vehicleIds);
  const ofFleet = entriesIn(books, period, basis, account.currency);
  const entries = ofFleet.filter(isCovered);
  const earlier = entriesIn(books, periodBefore(period), basis, account.currency).filter(isCovered);
  const others = ofFleet.filter((entry) => !isCovered(entry));
  const withNoCar = totalsOfShares(others.filter(({ record }) => !record.vehicleId));
  const cars = carsIn(books, scope);
  const soFar = { from: period.from, to: earlierOf(period.to, today) };
  const unpaid = basis === 'paid' ? unpaidTrips(books, soFar).filter(isCovered) : [];

  return {
    ...scope,
    account,
    preparedOn: today,
    entries,
    total: totalsOfShares(entries),
    before: { ...totalsOfShares(earlier), period: periodBefore(period) },
    ...lineTotals(entries, earlier),
    cars: carRows(cars, entries, earlier, vehicleIds.length > 0),
    leftOut: {
      otherCars: {
        ...totalsOfShares(others.filter(({ record }) => record.vehicleId)),
        count: books.vehicles.size - cars.length,
      },
      unassigned: withNoCar.income,
      fleetWide: withNoCar.expenses,
    },
    assumedTrips: entries.filter(({ isDayAssumed }) => isDayAssumed).length,
    unpaid: { trips: unpaid.length, amount: sumOf(unpaid, ({ amount }) => amount) },
  };
}

function lineTotals(entries: Entry[], earlier: Entry[]): Pick<Report, 'income' | 'expenses'> {
  const groupOf = ({ kind, record }: Entry): string => (kind === 'expenses' ? record.category : 'income');
  const now = groupBy(entries, groupOf);
  const before = groupBy(earlier, groupOf);

  function totalOf(key: LineKey, group: string): LineTotal {
    const sumIn = (groups: typeof now): Cents => sumOf(groups.get(group) ?? [], lines[key].amountOf);
    return { key, name: lines[key].name, amount: sumIn(now), before: sumIn(before) };
  }

  return {
    income: incomeLines.map((key) => totalOf(key, 'income')),
    expenses: categories.filter((key) => now.has(key) || before.has(key)).map((key) => totalOf(key, key)),
  };
}

/** In the order of their names. */
export function carsIn({ vehicles }: Books, { vehicleIds }: ReportScope): Vehicle[] {
  const names = new Intl.Collator('en', { numeric: true });
  return [...vehicles.values()]
    .filter(({ id }) => vehicleIds.length === 0 || vehicleIds.includes(id))
    .sort((a, b) => names.compare(carLabel(a), carLabel(b)));
}

/** With the plate, which tells twins apart. */
export function carLabel({ name, plate }: Pick<Vehicle, 'name' | 'plate'>): string {
  return plate && !name.includes(plate) ? `${name} (${plate})` : name;
}

function carRows(cars: Vehicle[], entries: Entry[], earlier: Entry[], areChosen: boolean): CarRow[] {
  const now = groupBy(entries, ({ record }) => record.vehicleId);
  const before = groupBy(earlier, ({ record }) => record.vehicleId);

  function rowOf(row: Omit<CarRow, keyof Totals | 'netBefore'>): CarRow {
    const totalsIn = (byCar: typeof now): Totals => totalsOfShares(onSide(byCar.get(row.vehicleId) ?? [], row.only));
    return { ...row, ...totalsIn(now), netBefore: totalsIn(before).net };
  }

  const ofCars = cars
    .filter(({ id, status }) => areChosen || status !== 'inactive' || now.has(id) || before.has(id))
    .map(({ id, name, plate }) => rowOf({ vehicleId: id, name, plate }));
  const ofNoCar = [
    rowOf({ vehicleId: null, only: 'income', name: 'Unassigned', plate: null }),
    rowOf({ vehicleId: null, only: 'expenses', name: 'Fleet-wide', plate: null }),
  ];
  return [...ofCars, ...ofNoCar.filter(({ net, netBefore }) => net !== 0 || netBefore !== 0)];
}

export function onSide(entries: Entry[], only: CarRow['only']): Entry[] {
  return only ? entries.filter(({ kind }) => (kind === 'expenses') === (only === 'expenses')) : entries;
}
