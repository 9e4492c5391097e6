import type { Standing } from '../imports/standing';
import type { TripEvent } from '../imports/trip-event';
import { ALL_TIME, type Day, daysBetween } from '../time/days';
import { dayIn } from '../time/zones';
import type { Trip } from '../trips/trip';
import { noonOf } from '../trips/trip-days';
import { type LedgerEntry, splitAgainst } from './ledger';
import { USUAL_WAIT_DAYS } from './unpaid';

type PaidMark = Pick<Trip, 'payoutState' | 'paidAt' | 'paidOn'>;
const PENDING: PaidMark = { payoutState: 'pending', paidAt: null, paidOn: null };

interface Evidence {
  standing: Standing;
  endedOn: Day;
  events: TripEvent[];
  entries: LedgerEntry[];
}

/**
 * What a platform has paid for a trip. The best evidence decides: a payout that names the trip,
 * then its ledger rows, then the first payout of the whole balance after it ended.
 */
export function paymentOf(
  evidence: Evidence,
  payoutDays: Day[],
  zone: string,
): { mark: PaidMark; payments: Trip['payments']; extras: LedgerEntry[] } {
  const { standing, events, entries } = evidence;
  const named = markByName(events, zone);
  const rows = entries.filter(({ label }) => !label);
  if (rows.length === 0)
    return { mark: named ?? likelyMark(evidence, payoutDays, zone), payments: [], extras: entries };

  const statedOn = standing.statedAt ? dayIn(standing.statedAt, zone) : ALL_TIME.from;
  const { payments, extras, coveredOn } = splitAgainst(standing.gross - standing.fee, statedOn, rows);
  const mark = named ?? (coveredOn ? paidOnDay(coveredOn, zone) : PENDING);
  return { mark, payments, extras: [...extras, ...entries.filter(({ label }) => label)] };
}

function markByName(events: TripEvent[], zone: string): PaidMark | undefined {
  const [paidAt] = events
    .filter(({ kind }) => kind === 'payout')
    .map(({ occurredAt }) => occurredAt)
    .sort();
  return paidAt ? { payoutState: 'paid', paidAt, paidOn: dayIn(paidAt, zone) } : undefined;
}

function likelyMark({ standing: { paid }, endedOn }: Evidence, payoutDays: Day[], zone: string): PaidMark {
  const day = payoutDays.find((each) => each > endedOn);
  // History that was imported as already paid does not belong to the first payout that we happen to see.
  if (day && !(paid && daysBetween(endedOn, day) > USUAL_WAIT_DAYS)) return paidOnDay(day, zone);
  return paid ? { ...PENDING, payoutState: 'paid' } : PENDING;
}

function paidOnDay(paidOn: Day, zone: string): PaidMark {
  return { payoutState: 'paid', paidAt: noonOf(paidOn, zone), paidOn };
}
