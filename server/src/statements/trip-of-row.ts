import { dayIn, dayOf, toInstant } from '@fleet/core/time/zones';
import { type Trip, trips } from '@fleet/core/trips/trip';
import type { PlannedRow, Planning } from './plan';
import { isCancelled, type Line } from './read-line';
import { parseTripStatus } from './trip-status';

const unmanaged = trips.managed.parse({});

/** A cancelled row usually keeps the price that was never paid. */
function moneyOf(line: Line): Pick<Trip, 'grossAmount' | 'platformFee'> {
  return isCancelled(line) ? { grossAmount: 0, platformFee: 0 } : { grossAmount: line.amount, platformFee: line.fee };
}

export function differs(trip: Trip, line: Line): boolean {
  const said = { ...moneyOf(line), pickupLocal: line.start, returnLocal: line.end };
  const agrees = Object.entries(said).every(([field, value]) => Reflect.get(trip, field) === value);
  return !agrees || Boolean(trip.cancelledAt) !== isCancelled(line);
}

/** The host may have mapped a column wrongly, so these trips are private ones, which can be edited and deleted. */
export function tripOf(
  { line, vehicleId }: PlannedRow,
  { stored, ...identity }: Pick<Trip, 'id' | 'externalRef'> & { stored: Trip | undefined },
  { scope: { account, now }, layout, options }: Planning,
): Trip {
  const pickupAt = toInstant(line.start, account.timezone);
  const isPaid =
    dayOf(line.end) < (options.paidBefore ?? dayIn(now, account.timezone)) &&
    !['unpaid', 'unknown'].includes(parseTripStatus(line.status));
  return {
    ...unmanaged,
    ...identity,
    platformName: layout.platformName,
    guestId: null,
    guestName: line.description || null,
    paidAt: null,
    paidOn: null,
    notes: vehicleId || !line.car ? '' : `Car in the file: ${line.car}`,
    ...stored,
    ...moneyOf(line),
    vehicleId: stored?.vehicleId ?? vehicleId,
    payoutState: isPaid ? 'paid' : (stored?.payoutState ?? 'pending'),
    pickupAt,
    returnAt: toInstant(line.end, account.timezone),
    pickupLocal: line.start,
    returnLocal: line.end,
    cancelledAt: isCancelled(line) ? pickupAt : null,
    cancelledOn: isCancelled(line) ? dayOf(line.start) : null,
    updatedAt: now,
  };
}
