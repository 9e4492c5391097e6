import { z } from 'zod';
import { isSame } from '../collections';
import * as field from '../records/fields';
import { dayIn } from '../time/zones';
import { replay } from './standing';
import { channels, type TripEvent } from './trip-event';

const step = z.object({
  change: z.enum(['booked', 'changed', 'cancelled']),
  date: field.day,
  via: z.enum(channels),
  pickupLocal: field.localTime,
  returnLocal: field.localTime,
  earnings: field.sum,
});
export type HistoryStep = z.output<typeof step>;

/** The reply of `GET /trips/{id}/history`. */
export const tripHistory = z.object({ steps: z.array(step) });

/** The events that changed a trip's times, earnings or state, oldest first. */
export function historyOf(events: TripEvent[], zone: string): HistoryStep[] {
  const steps: HistoryStep[] = [];
  let before: { values: object; isCancelled: boolean } | undefined;
  for (const { event, standing } of replay(events, zone)) {
    const { pickup, back, gross, fee, cancellation } = standing;
    if (!pickup || !back) continue;
    const values = { pickupLocal: pickup.local, returnLocal: back.local, earnings: gross - fee };
    const now = { values, isCancelled: Boolean(cancellation) };
    if (isSame(now, before)) continue;
    const change = now.isCancelled && !before?.isCancelled ? 'cancelled' : before ? 'changed' : 'booked';
    steps.push({ change, date: dayIn(event.occurredAt, zone), via: event.via, ...values });
    before = now;
  }
  return steps;
}
