import { sortBy } from '../collections';
import type { Moment, Standing } from '../imports/standing';
import type { TripEvent } from '../imports/trip-event';
import { ALL_TIME, type Day, daysBetween } from '../time/days';
import { dayIn, dayOf } from '../time/zones';
import type { Trip } from '../trips/trip';
import { noonOf } from '../trips/trip-days';
import { type LedgerEntry, splitAgainst } from './ledger';
import { USUAL_WAIT_DAYS } from './unpaid';

type PaidMark = Pick<Trip, 'payoutState' | 'paidAt' | 'paidOn'>;
type Ended = Standing & { back: Moment };

/**
 * What a platform has paid for a trip. The best evidence decides: a payout that names the trip,
 * then its ledger rows, then the first payout of the whole balance after it ended.
 */
export function paymentOf(
  standing: Ended,
  events: TripEvent[],
  entries: LedgerEntry[],
  payoutDays: Day[],
  zone: string,
): PaidMark & { payments: Trip['payments']; extras: LedgerEntry[] } {
  const { gross, fee, statedAt } = standing;
  const rows = entries.filter(({ label }) => !label);
  const statedOn = statedAt && rows.length > 0 ? dayIn(statedAt, zone) : ALL_TIME.from;
  const { payments, extras, coveredOn } = splitAgainst(gross - fee, statedOn, rows);
  const money = { payments, extras: [...extras, ...entries.filter(({ label }) => label)] };

  const [named] = sortBy(
    events.filter(({ kind }) => kind === 'payout'),
    ({ occurredAt }) => occurredAt,
  );
  if (named) return { ...money, payoutState: 'paid', paidAt: named.occurredAt, paidOn: dayIn(named.occurredAt, zone) };

  const paidOn = rows.length > 0 ? coveredOn : likelyPayoutDay(standing, payoutDays);
  if (paidOn) return { ...money, payoutState: 'paid', paidAt: noonOf(paidOn, zone), paidOn };
  return { ...money, payoutState: standing.paid && rows.length === 0 ? 'paid' : 'pending', paidAt: null, paidOn: null };
}

function likelyPayoutDay({ back, paid }: Ended, payoutDays: Day[]): Day | undefined {
  const endedOn = dayOf(back.local);
  const day = payoutDays.find((each) => each > endedOn);
  // History that was imported as already paid does not belong to the first payout that we happen to see.
  return day && paid && daysBetween(endedOn, day) > USUAL_WAIT_DAYS ? undefined : day;
}
