import type { Adjustment } from '../adjustments/adjustment';
import { joined, memoized, sortBy, sumOf } from '../collections';
import type { Expense } from '../expenses/expense';
import type { Cents } from '../money/cents';
import type { Books } from '../records/books';
import { moneyOfCar, ofCar, ofTrip } from '../records/indexes';
import { between } from '../time/between';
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
    if (tollAt && category === 'tolls' && amount > 0)
      tolls.push({ id, vehicleId, at: startDate + tollAt.slice(10), amount, place: note });
  }
  return sortBy(tolls, ({ at }) => at);
});

/** They belong to no trip until they are given a car. */
export const tollsWithoutCar = (expenses: Books['expenses']): Toll[] => tollsAmong(ofCar(expenses, null));

function tollsDuring(trip: Trip, ofItsCar: Toll[]): Toll[] {
  return trip.cancelledAt || !trip.vehicleId ? [] : between(ofItsCar, trip.pickupLocal, trip.returnLocal);
}

function reimbursedFor(trip: Trip, adjustments: Adjustment[], paid: Cents): Cents {
  const named = [
    ...trip.breakdown.filter(({ label }) => NAMES_TOLLS.test(label)),
    ...adjustments.filter(({ repaysTolls }) => repaysTolls),
  ];
  if (named.length > 0) return sumOf(named, ({ amount }) => amount);
  // A ledger does not say what an extra payment is for, but one of the exact sum leaves little doubt.
  return adjustments.some(({ imported, amount }) => imported && amount === paid) ? paid : 0;
}

function balanceOf(trip: Trip, tolls: Toll[], adjustmentsOfCar: Adjustment[]): TripTolls {
  const paid = sumOf(tolls, ({ amount }) => amount);
  const adjustments = adjustmentsOfCar.filter(({ tripId }) => tripId === trip.id);
  const reimbursed = reimbursedFor(trip, adjustments, paid);
  return { trip, tolls, paid, reimbursed, toClaim: Math.max(paid - reimbursed, 0) };
}

/** A toll's trip is worked out, not stored, so it follows a trip that arrives later, is extended or changes car. */
export function tollsOfTrip(trip: Trip, { expenses, adjustments }: TollBooks): TripTolls {
  const tolls = tollsDuring(trip, tollsAmong(ofCar(expenses, trip.vehicleId)));
  return balanceOf(trip, tolls, ofCar(adjustments, trip.vehicleId));
}

/** The ids of `trip`, its tolls and its toll repayments. */
export function getClaimRecordIds(trip: Trip, books: TollBooks): string[] {
  const repayments = ofTrip(books.adjustments, trip.id).filter(({ repaysTolls }) => repaysTolls);
  return [trip, ...tollsOfTrip(trip, books).tolls, ...repayments].map(({ id }) => id);
}

/** Where trips overlap, a toll is claimed once. */
const claimsAmong = memoized((tolls: Toll[], trips: Trip[], adjustments: Adjustment[]): TripTolls[] => {
  if (tolls.length === 0) return [];
  const withTolls = trips.flatMap((trip) => {
    const during = tollsDuring(trip, tolls);
    return during.length > 0 ? [balanceOf(trip, during, adjustments)] : [];
  });
  const counted = new Set<Toll>();
  return sortBy(withTolls, ({ toClaim }) => toClaim).flatMap((each) => {
    const own = each.tolls.filter((toll) => !counted.has(toll));
    for (const toll of own) counted.add(toll);
    const balance = balanceOf(each.trip, own, adjustments);
    return balance.toClaim > 0 ? [balance] : [];
  });
});

export function claimsOfCar(books: Books, vehicleId: string): TripTolls[] {
  const { trips, adjustments, expenses } = moneyOfCar(books, vehicleId);
  return claimsAmong(tollsAmong(expenses), trips, adjustments);
}

/** The trips whose tolls are not fully paid back, oldest first. */
export function tollsToClaim(books: Books): { claims: TripTolls[]; total: Cents } {
  const open = joined(books.vehicles.keys().map((id) => claimsOfCar(books, id)));
  return { claims: sortBy(open, ({ trip }) => trip.pickupLocal), total: sumOf(open, ({ toClaim }) => toClaim) };
}
