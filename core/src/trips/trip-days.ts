import { sumOf } from '../collections';
import type { Cents } from '../money/cents';
import type { Spread } from '../money/spread';
import { type Day, daysBetween, earlierOf } from '../time/days';
import { dayIn, dayOf, type Instant, toInstant, toLocal } from '../time/zones';
import type { Trip } from './trip';

type Instants = Pick<Trip, 'pickupAt' | 'returnAt' | 'cancelledAt' | 'paidAt'>;
type LocalDays = Pick<Trip, 'pickupLocal' | 'returnLocal' | 'cancelledOn' | 'paidOn'>;
type TripMoney = Pick<Trip, 'pickupLocal' | 'returnLocal' | 'cancelledOn' | 'grossAmount' | 'platformFee'>;

/** Converted once, on saving, so that no total or screen converts a zone. */
export function localDaysOf({ pickupAt, returnAt, cancelledAt, paidAt }: Instants, zone: string): LocalDays {
  return {
    pickupLocal: toLocal(pickupAt, zone),
    returnLocal: toLocal(returnAt, zone),
    cancelledOn: cancelledAt && dayIn(cancelledAt, zone),
    paidOn: paidAt && dayIn(paidAt, zone),
  };
}

/** Stands for a payment of which only the day is known. */
export const noonOf = (day: Day, zone: string): Instant => toInstant(`${day}T12:00`, zone);

export function movedToZone(trip: Trip, zone: string): Trip {
  const moved = { ...trip, ...localDaysOf(trip, zone) };
  if (!trip.zoneless) return moved;
  const { pickupLocal, returnLocal } = trip;
  // A cancellation of unknown date is dated at the pickup, and stays with it.
  if (trip.cancelledAt === trip.pickupAt)
    Object.assign(moved, { cancelledAt: toInstant(pickupLocal, zone), cancelledOn: trip.cancelledOn });
  if (trip.paidOn && !trip.hostMarkedPayout)
    Object.assign(moved, { paidAt: noonOf(trip.paidOn, zone), paidOn: trip.paidOn });
  return {
    ...moved,
    pickupLocal,
    returnLocal,
    pickupAt: toInstant(pickupLocal, zone),
    returnAt: toInstant(returnLocal, zone),
  };
}

export function nightsOf(trip: Pick<Trip, 'pickupLocal' | 'returnLocal'>): number {
  return Math.max(1, daysBetween(trip.pickupLocal, trip.returnLocal));
}

/** What a trip earns and on which days. A cancelled one costs only its remaining fee. */
export function tripSpread(trip: TripMoney): Spread {
  const pickupDay = dayOf(trip.pickupLocal);
  if (trip.cancelledOn) {
    return {
      firstDay: earlierOf(trip.cancelledOn, pickupDay),
      days: 1,
      amount: 0 - trip.platformFee,
    };
  }
  return { firstDay: pickupDay, days: nightsOf(trip), amount: trip.grossAmount - trip.platformFee };
}

/** All that a trip brings in, given its own adjustments. */
export function tripEarnings(trip: Trip, adjustments: { amount: Cents }[]): Cents {
  return tripSpread(trip).amount + sumOf(adjustments, ({ amount }) => amount);
}
