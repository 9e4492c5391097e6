import type { Adjustment } from '../adjustments/adjustment';
import type { EditContext } from '../edits/edit';
import { adjustmentIdOf, findLastEntryWithCar, type LedgerEntry, ledgerEntries } from '../payouts/ledger';
import { paymentOf } from '../payouts/trip-payment';
import { derivedId } from '../records/derived-id';
import { type Day, earlierOf } from '../time/days';
import { dayIn, dayOf, type Instant } from '../time/zones';
import type { Trip } from '../trips/trip';
import { type CarFinder, type CarReference, comparable } from './car-reference';
import { replay, type Standing, UNKNOWN } from './standing';
import type { GuestContact, TripEvent } from './trip-event';

export const CANCELLATION_PAY = 'Pay for a cancelled trip';

export interface Reservation {
  tripId: string;
  platformName: string;
  externalRef: string;
  events: TripEvent[];
  /** The trip as stored, whose notes, guest, choice of car and paid mark are the host's. */
  stored: Trip | undefined;
}

export interface FoldContext extends EditContext {
  carFor: CarFinder;
  /** The days on which the platform paid out its whole balance, in order. */
  payoutDays: Day[];
}

export interface Folded {
  /** Absent until the reservation's times are known. */
  trip?: Trip;
  guest?: GuestContact;
  /** The imported adjustments that the reservation owns. */
  adjustments: Adjustment[];
}

/** What a reservation's events add up to, in whatever order they came. */
export function foldReservation(reservation: Reservation, context: FoldContext): Folded {
  const { tripId, platformName, externalRef, events, stored } = reservation;
  const zone = context.account.timezone;
  const reported = replay(events, zone).at(-1)?.standing ?? UNKNOWN;
  const isHostsOwn = stored?.source === 'private' && !(reported.pickup && reported.back);
  const standing = isHostsOwn ? standingOf(stored, reported) : reported;
  const entries = ledgerEntries(events);
  const lastRow = findLastEntryWithCar(entries);
  const ledgerCar = lastRow?.car;
  const carByLedger = (): string | null => (ledgerCar ? context.carFor(ledgerCar, null) : null);
  const { pickup, back, gross, fee } = standing;
  const car = ledgerOutranks(standing.car, lastRow, events, zone) ? ledgerCar : standing.car;
  if (!pickup || !back) return { adjustments: entries.map((entry) => adjustmentOf(entry, null, carByLedger())) };

  const storedCar = stored?.vehicleId ?? null;
  const vehicleId = stored?.hostChoseCar
    ? storedCar
    : ((car ? context.carFor(car, storedCar) : storedCar) ?? carByLedger());
  const cancelledAt = cancellationTime(standing, pickup.at) ?? (isHostsOwn ? stored.cancelledAt : null);
  const { payments, extras, mark } = paymentOf(
    { standing, endedOn: dayOf(back.local), events, entries },
    context.payoutDays,
    zone,
  );
  const { payoutState, paidAt, paidOn } = stored?.hostMarkedPayout ? stored : mark;

  const trip: Trip = {
    id: tripId,
    source: isHostsOwn ? 'private' : 'platform',
    platformName,
    externalRef,
    vehicleId,
    unmatchedCar: vehicleId ? null : (car ?? ledgerCar ?? null),
    hostChoseCar: stored?.hostChoseCar ?? false,
    guestId: stored?.guestId ?? null,
    hostChoseGuest: stored?.hostChoseGuest ?? false,
    guestName: standing.guestName ?? null,
    zoneless: pickup.zoneless && back.zoneless,
    pickupLocal: pickup.local,
    returnLocal: back.local,
    pickupAt: pickup.at,
    returnAt: back.at,
    cancelledAt,
    cancelledOn: cancelledAt && dayIn(cancelledAt, zone),
    grossAmount: cancelledAt && !isHostsOwn ? 0 : gross,
    platformFee: fee,
    payments,
    feeBeforeCancelling: stored?.feeBeforeCancelling ?? 0,
    breakdown: standing.breakdown,
    payoutState,
    paidAt,
    paidOn,
    hostMarkedPayout: stored?.hostMarkedPayout ?? false,
    startOdometer: standing.startOdometer ?? null,
    endOdometer: standing.endOdometer ?? null,
    notes: stored?.notes ?? '',
    updatedAt: stored?.updatedAt ?? context.now,
  };
  const adjustments = extras.map((entry) => adjustmentOf(entry, tripId, vehicleId));
  if (gross > trip.grossAmount) adjustments.push(cancellationPay(trip, gross));
  return { trip, guest: standing.guest, adjustments };
}

/**
 * A ledger's platform id outranks `car` if that is only a name, which is all that a plain-text mail gives. It does not
 * if the reservation is in an export, whose cars the host has linked, or if it moved to `car` after the last row.
 */
function ledgerOutranks(
  car: CarReference | undefined,
  lastRow: LedgerEntry | undefined,
  events: TripEvent[],
  zone: string,
): boolean {
  if (!isNameOnly(car) || events.some(({ via }) => via === 'export')) return false;
  if (!lastRow?.car?.platformId) return false;
  if (comparable(lastRow.car.name) === comparable(car?.name)) return true;
  return !events.some(
    ({ payload, undated, occurredAt }) =>
      payload.car?.name === car?.name && !undated && dayIn(occurredAt, zone) > lastRow.date,
  );
}

function isNameOnly({ name, platformId, vin, plate, anyOf }: CarReference = {}): boolean {
  return Boolean(name) && !(platformId || vin || plate || anyOf);
}

/** A trip that the host made of an unreadable mail stands as typed, until its platform describes it. */
function standingOf(trip: Trip, { cancellation }: Standing): Standing {
  return {
    pickup: { at: trip.pickupAt, local: trip.pickupLocal, zoneless: false },
    back: { at: trip.returnAt, local: trip.returnLocal, zoneless: false },
    gross: trip.grossAmount,
    fee: trip.platformFee,
    breakdown: [],
    guestName: trip.guestName ?? undefined,
    cancellation,
  };
}

function cancellationTime({ cancellation, fee }: Standing, pickupAt: Instant): Instant | undefined {
  if (cancellation?.via !== 'export') return cancellation?.occurredAt;
  // An export does not date a cancellation. Only a fee needs a day, and it gets the first on which it was known.
  return fee > 0 ? earlierOf(cancellation.occurredAt, pickupAt) : pickupAt;
}

function adjustmentOf(entry: LedgerEntry, tripId: string | null, vehicleId: string | null): Adjustment {
  const { date, amount, label, externalRef } = entry;
  const ofKnownTrip = amount > 0 ? 'Paid beyond the trip’s total' : 'Refunded';
  const note = label ?? (tripId ? ofKnownTrip : `Reservation ${externalRef}`);
  return { id: adjustmentIdOf(entry), tripId, vehicleId, date, amount, note, repaysTolls: false, imported: true };
}

function cancellationPay({ id, vehicleId, pickupLocal }: Trip, amount: number): Adjustment {
  return {
    id: derivedId(id, 'cancellation'),
    tripId: id,
    vehicleId,
    date: dayOf(pickupLocal),
    amount,
    note: CANCELLATION_PAY,
    repaysTolls: false,
    imported: true,
  };
}
