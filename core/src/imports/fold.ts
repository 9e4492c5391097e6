import type { Adjustment } from '../adjustments/adjustment';
import { sortBy } from '../collections';
import type { EditContext } from '../edits/edit';
import { derivedId } from '../records/derived-id';
import { earlierOf } from '../time/days';
import { dayIn, dayOf, type Instant, toInstant } from '../time/zones';
import type { Trip } from '../trips/trip';
import type { CarReference } from './car-reference';
import type { TripEvent, TripFacts } from './trip-event';

export interface Reservation {
  tripId: string;
  platformName: string;
  externalRef: string;
  events: TripEvent[];
  /** The trip as stored, whose notes, guest, choice of car and paid mark are the host's. */
  stored: Trip | undefined;
}

export interface FoldContext extends EditContext {
  carFor(reference: CarReference): string | null;
}

export interface Folded {
  trip: Trip;
  /** The imported adjustments that the trip owns. */
  adjustments: Adjustment[];
}

/** The trip that a reservation's events add up to, in whatever order they came; nothing until its times are known. */
export function foldReservation(reservation: Reservation, context: FoldContext): Folded | undefined {
  const { tripId, platformName, externalRef, stored } = reservation;
  const { facts, cancelledSince } = latestFacts(reservation.events);
  const { pickupLocal, returnLocal, earnings = 0 } = facts;
  if (!pickupLocal || !returnLocal) return undefined;

  const zone = context.account.timezone;
  const pickupAt = toInstant(pickupLocal, zone);
  // An export does not date a cancellation. Only a fee needs a day, and it gets the first on which it was known.
  const cancelledAt = cancelledSince && (earnings < 0 ? earlierOf(cancelledSince, pickupAt) : pickupAt);
  const matchedCar = facts.car && !stored?.hostChoseCar ? context.carFor(facts.car) : null;
  const vehicleId = matchedCar ?? stored?.vehicleId ?? null;
  const reportedPayout = facts.paid ? 'paid' : 'pending';

  const trip: Trip = {
    id: tripId,
    source: 'platform',
    platformName,
    externalRef,
    vehicleId,
    unmatchedCar: vehicleId ? null : (facts.car ?? null),
    hostChoseCar: stored?.hostChoseCar ?? false,
    guestId: stored?.guestId ?? null,
    guestName: facts.guestName ?? null,
    zoneless: true,
    pickupLocal,
    returnLocal,
    pickupAt,
    returnAt: toInstant(returnLocal, zone),
    cancelledAt,
    cancelledOn: cancelledAt && dayIn(cancelledAt, zone),
    grossAmount: cancelledAt ? 0 : Math.max(earnings, 0),
    platformFee: Math.max(0 - earnings, 0),
    payments: [],
    feeBeforeCancelling: 0,
    breakdown: facts.breakdown ?? [],
    payoutState: stored?.hostMarkedPayout ? stored.payoutState : reportedPayout,
    paidAt: stored?.paidAt ?? null,
    paidOn: stored?.paidOn ?? null,
    hostMarkedPayout: stored?.hostMarkedPayout ?? false,
    startOdometer: facts.startOdometer ?? null,
    endOdometer: facts.endOdometer ?? null,
    notes: stored?.notes ?? '',
    updatedAt: stored?.updatedAt ?? context.now,
  };
  return { trip, adjustments: cancelledAt && earnings > 0 ? [cancellationPay(trip, earnings)] : [] };
}

function latestFacts(events: TripEvent[]): { facts: TripFacts; cancelledSince: Instant | null } {
  const facts: TripFacts = {};
  let cancelledSince: Instant | null = null;
  for (const event of sortBy(events, ({ occurredAt, origin }) => occurredAt + origin)) {
    Object.assign(facts, event.payload);
    cancelledSince = event.kind === 'booking_cancelled' ? (cancelledSince ?? event.occurredAt) : null;
  }
  return { facts, cancelledSince };
}

function cancellationPay(trip: Trip, amount: number): Adjustment {
  return {
    id: derivedId(trip.id, 'cancellation'),
    tripId: trip.id,
    vehicleId: trip.vehicleId,
    date: dayOf(trip.pickupLocal),
    amount,
    note: 'Pay for a cancelled trip',
    imported: true,
  };
}
