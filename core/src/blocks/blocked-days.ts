import { find, type Lookup } from '../edits/lookup';
import { fieldRefusal } from '../refusal';
import { addDays } from '../time/days';
import { dayOf } from '../time/zones';
import type { Trip } from '../trips/trip';
import { type Block, reasonNames } from './block';

type Days = Pick<Block, 'startDate' | 'endDate'>;
type Stay = Pick<Trip, 'pickupLocal' | 'returnLocal'>;

/** A block runs from midnight to midnight, so a trip may end just as it begins. */
export function isInTheWay({ startDate, endDate }: Days, { pickupLocal, returnLocal }: Stay): boolean {
  return dayOf(pickupLocal) <= endDate && `${startDate}T00:00` < returnLocal;
}

export function* refuseIfBlocked(trip: Trip): Lookup<void> {
  if (trip.cancelledAt) return;
  const ahead = yield* find('blocks', { vehicleId: trip.vehicleId, endDate: { after: addDays(trip.pickupLocal, -1) } });
  const block = ahead.find((each) => isInTheWay(each, trip));
  if (!block) return;
  const reason = reasonNames[block.reason].toLowerCase();
  throw fieldRefusal('vehicleId', `Car is blocked on those days: ${reason}`, 'car_already_booked');
}
