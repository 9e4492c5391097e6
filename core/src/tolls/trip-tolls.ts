import type { Adjustment } from '../adjustments/adjustment';
import { memoized, sortBy, sumOf } from '../collections';
import type { Expense } from '../expenses/expense';
import type { Cents } from '../money/cents';
import type { Books } from '../records/books';
import { ofCar, ofTrip } from '../records/indexes';
import type { LocalTime } from '../time/zones';
import type { Trip } from '../trips/trip';

/** An expense that a toll statement gave a time. */
export interface Toll {
  id: string;
  vehicleId: string | null;
  at: LocalTime;
  amount: Cents;
  place: string;
}

export interface TripTolls {
  trip: Trip;
  /** Oldest first. */
  tolls: Toll[];
  paid: Cents;
  reimbursed: Cents;
  toClaim: Cents;
}

export type TollBooks = Pick<Books, 'expenses' | 'adjustments'>;

const NAMES_TOLLS = /\btolls?\b/i;

const tollsAmong = memoized((expenses: Expense[]) => {
  const tolls: Toll[] = [];
  for (const { id, vehicleId, category, startDate, tollAt, amount, note } of expenses) {
    // The day is the expense's own, which the host may have corrected.
    if (tollAt && category === 'tolls')
      tolls.push({ id, vehicleId, at: startDate + tollAt.slice(10), amount, place: note });
  }
  return sortBy(tolls, ({ at }) => at);
});

/** They belong to no trip until they are given a car. */
export const tollsWithoutCar = (expenses: Books['expenses']): Toll[] => tollsAmong(ofCar(expenses, null));

function countBefore(tolls: Toll[], time: LocalTime): number {
  let [low, high] = [0, tolls.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((tolls[middle]?.at ?? time) < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

function tollsDuring(trip: Trip, expenses: Books['expenses']): Toll[] {
  if (trip.cancelledAt || !trip.vehicleId) return [];
  const tolls = tollsAmong(ofCar(expenses, trip.vehicleId));
  return tolls.slice(countBefore(tolls, trip.pickupLocal), countBefore(tolls, trip.returnLocal));
}

function reimbursedFor(trip: Trip, adjustments: Adjustment[], paid: Cents): Cents {
  const named = [
    ...trip.breakdown.filter(({ label }) => NAMES_TOLLS.test(label)),
    ...adjustments.filter(({ note, imported }) => !imported && NAMES_TOLLS.test(note)),
  ];
  if (named.length > 0) return sumOf(named, ({ amount }) => amount);
  // A ledger does not say what an extra payment is for, but one of the exact sum leaves little doubt.
  return adjustments.some(({ imported, amount }) => imported && amount === paid) ? paid : 0;
}

function balanceOf(trip: Trip, tolls: Toll[], adjustments: Books['adjustments']): TripTolls {
  const paid = sumOf(tolls, ({ amount }) => amount);
  const reimbursed = reimbursedFor(trip, ofTrip(adjustments, trip.id), paid);
  return { trip, tolls, paid, reimbursed, toClaim: Math.max(paid - reimbursed, 0) };
}

/** A toll's trip is worked out, not stored, so it follows a trip that arrives later, is extended or changes car. */
export function tollsOfTrip(trip: Trip, { expenses, adjustments }: TollBooks): TripTolls {
  return balanceOf(trip, tollsDuring(trip, expenses), adjustments);
}

/** The trips whose tolls are not fully paid back, oldest first. Where trips overlap, a toll is claimed once. */
export function tollsToClaim(books: TollBooks & Pick<Books, 'trips'>): { claims: TripTolls[]; total: Cents } {
  const withTolls = [...books.trips.values()].flatMap((trip) => {
    const tolls = tollsDuring(trip, books.expenses);
    return tolls.length > 0 ? [balanceOf(trip, tolls, books.adjustments)] : [];
  });
  const counted = new Set<Toll>();
  const open = sortBy(withTolls, ({ toClaim }) => toClaim).flatMap(({ trip, tolls }) => {
    const own = tolls.filter((toll) => !counted.has(toll));
    for (const toll of own) counted.add(toll);
    const balance = balanceOf(trip, own, books.adjustments);
    return balance.toClaim > 0 ? [balance] : [];
  });
  return { claims: sortBy(open, ({ trip }) => trip.pickupLocal), total: sumOf(open, ({ toClaim }) => toClaim) };
}
