import type { Account } from '../account/account';
import { joined, memoized, sumOf } from '../collections';
import { categories } from '../expenses/expense';
import { sumTotals, type Totals } from '../finances/totals';
import type { Cents } from '../money/cents';
import type { Books } from '../records/books';
import { moneyOfCar } from '../records/indexes';
import { type Day, earlierOf, type Period } from '../time/days';
import { carLabel } from '../vehicles/car-names';
import type { Vehicle } from '../vehicles/vehicle';
import { unpaidAmounts } from './by-day-paid';
import { type Entry, filterBySide, type Sum } from './entry';
import { incomeLines, type LineKey, lines } from './lines';
import { periodBefore } from './periods';
import { carsCovered, entriesOfCar, type ReportScope } from './scope';
import { sumsByCategory, totalsOf } from './sums';
import { type Held, heldByTuro } from './turo-balance';

/** One car's entries in a period, and their sums by category. */
interface CarSummary {
  entries: Entry[];
  sums: Sum[];
}

type ByCar = Map<string | null, CarSummary>;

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
  /** The entries, added up by category. */
  sums: Sum[];
  total: Totals;
  before: Totals & { period: Period; isEmpty: boolean };
  income: LineTotal[];
  expenses: LineTotal[];
  cars: CarRow[];
  /** What the choice of cars leaves out. */
  leftOut: { otherCars: Totals & { count: number }; unassigned: Cents; fleetWide: Cents };
  /** By day paid: how many trips count on their return date, for want of a paid date. */
  assumedTrips: number;
  /** By day paid: what is still owed on the trips that have ended in the period. */
  unpaid: { trips: number; amount: Cents };
  /** By day paid: why Turo's money differs from its deposits in the bank. */
  held: Held;
}

export function buildReport(books: Books, scope: ReportScope, account: Account, today: Day): Report {
  const { period, basis, vehicleIds } = scope;
  const covered = carsCovered(books, vehicleIds);
  const now = summarizeCars(books, covered, scope, account.currency);
  const before = summarizeCars(books, covered, { ...scope, period: periodBefore(period) }, account.currency);
  const otherIds = carsCovered(books).filter((id) => !now.has(id));
  const others = summarizeCars(books, otherIds, scope, account.currency);
  const entries = joined(Array.from(now.values(), (summary) => summary.entries));
  const sums = combineSums(now);
  const sumsBefore = combineSums(before);
  const soFar = { from: period.from, to: earlierOf(period.to, today) };
  const unpaid = basis === 'paid' ? covered.flatMap((id) => unpaidAmounts(moneyOfCar(books, id), soFar)) : [];

  function lineTotal(key: LineKey): LineTotal {
    const { name, amountOf } = lines[key];
    return { key, name, amount: sumOf(sums, amountOf), before: sumOf(sumsBefore, amountOf) };
  }

  return {
    ...scope,
    account,
    preparedOn: today,
    entries,
    sums,
    total: totalsOf(sums),
    before: { ...totalsOf(sumsBefore), period: periodBefore(period), isEmpty: sumsBefore.length === 0 },
    income: incomeLines.map(lineTotal),
    expenses: categories
      .filter((key) => [...sums, ...sumsBefore].some(({ category }) => category === key))
      .map(lineTotal),
    cars: carRows(carsIn(books, scope), now, before, vehicleIds.length > 0),
    leftOut: leftOut(others),
    assumedTrips: basis === 'paid' ? entries.filter(({ isDayAssumed }) => isDayAssumed).length : 0,
    unpaid: { trips: unpaid.length, amount: sumOf(unpaid, (amount) => amount) },
    held: heldByTuro(books, scope, account.currency),
  };
}

function summarizeCars(books: Books, vehicleIds: (string | null)[], scope: ReportScope, currency: string): ByCar {
  const summaries: ByCar = new Map();
  for (const vehicleId of vehicleIds) {
    const entries = entriesOfCar(books, vehicleId, scope, currency);
    summaries.set(vehicleId, { entries, sums: sumsByCategory(entries) });
  }
  return summaries;
}

function combineSums(summaries: ByCar): Sum[] {
  return sumsByCategory(joined(Array.from(summaries.values(), ({ sums }) => sums)));
}

function leftOut(others: ByCar): Report['leftOut'] {
  const ofCars = [...others].filter(([id]) => id).map(([, { sums }]) => totalsOf(sums));
  const { income: unassigned, expenses: fleetWide } = totalsOf(others.get(null)?.sums ?? []);
  return { otherCars: { ...sumTotals(ofCars), count: ofCars.length }, unassigned, fleetWide };
}

const byName = memoized((vehicles: Books['vehicles']) => {
  const names = new Intl.Collator('en', { numeric: true });
  return [...vehicles.values()].sort((a, b) => names.compare(carLabel(a), carLabel(b)));
});

/** In the order of their names. */
export function carsIn({ vehicles }: Books, { vehicleIds }: ReportScope): Vehicle[] {
  return byName(vehicles).filter(({ id }) => vehicleIds.length === 0 || vehicleIds.includes(id));
}

function carRows(cars: Vehicle[], now: ByCar, before: ByCar, areChosen: boolean): CarRow[] {
  function buildRow(row: Omit<CarRow, keyof Totals | 'netBefore'>): CarRow {
    const getTotals = (byCar: ByCar): Totals => totalsOf(filterBySide(byCar.get(row.vehicleId)?.sums ?? [], row.only));
    return { ...row, ...getTotals(now), netBefore: getTotals(before).net };
  }

  const hasEntries = (id: string): boolean => [now, before].some((byCar) => byCar.get(id)?.entries.length);
  const ofCars = cars
    .filter(({ id, status }) => areChosen || status !== 'inactive' || hasEntries(id))
    .map(({ id, name, plate }) => buildRow({ vehicleId: id, name, plate }));
  const ofNoCar = [
    buildRow({ vehicleId: null, only: 'income', name: 'Unassigned', plate: null }),
    buildRow({ vehicleId: null, only: 'expenses', name: 'Fleet-wide', plate: null }),
  ];
  return [...ofCars, ...ofNoCar.filter(({ net, netBefore }) => net !== 0 || netBefore !== 0)];
}
