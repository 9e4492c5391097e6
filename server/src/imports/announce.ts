import { writtenMoney } from '@fleet/core/exports/written-money';
import type { Payout } from '@fleet/core/payouts/payout';
import type { LocalTime } from '@fleet/core/time/zones';
import type { Trip } from '@fleet/core/trips/trip';
import { tripSpread } from '@fleet/core/trips/trip-days';
import { notify } from '../notifications/notify';
import { findRecords } from '../records/store';
import type { Write } from '../records/write';
import type { Outcome } from './events';

const days = new Intl.DateTimeFormat('en', { month: 'short', day: 'numeric', timeZone: 'UTC' });
const day = (local: LocalTime): string => days.format(Date.parse(`${local}Z`));

export async function announceTrip(write: Write, { trip, before }: Outcome, origin: string): Promise<void> {
  const title = trip && headline(trip, before);
  if (!title) return;
  const [car] = trip.vehicleId ? await findRecords(write, 'vehicles', { id: trip.vehicleId }) : [];
  const parts = [
    trip.guestName,
    car?.name ?? (!trip.cancelledAt && 'Needs a car'),
    `${day(trip.pickupLocal)} to ${day(trip.returnLocal)}`,
    !trip.cancelledAt && writtenMoney(write.account.currency)(tripSpread(trip).amount),
  ];
  const body = parts.filter(Boolean).join(' · ');
  await notify(write, { key: `import ${origin}`, title, body, screen: 'Trip', recordId: trip.id });
}

function headline(trip: Trip, before: Trip | undefined): string | undefined {
  if (trip.cancelledAt) return before?.cancelledAt ? undefined : 'Trip cancelled';
  if (!before) return 'New booking';
  const terms = ['pickupAt', 'returnAt', 'grossAmount', 'platformFee', 'vehicleId'] as const;
  if (terms.some((term) => trip[term] !== before[term])) return 'Trip changed';
  return trip.payoutState === 'paid' && before.payoutState !== 'paid' ? 'Trip paid' : undefined;
}

export function announcePayout(write: Write, { id, platformName, amount }: Payout): Promise<void> {
  const body = `${platformName} sent you ${writtenMoney(write.account.currency)(amount)}.`;
  return notify(write, { key: `payout ${id}`, title: 'Payout on its way', body, screen: 'Payouts' });
}
