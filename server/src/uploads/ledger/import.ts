import { sumOf } from '@fleet/core/collections';
import type { EditContext } from '@fleet/core/edits/edit';
import { type TripEvent, TURO } from '@fleet/core/imports/trip-event';
import type { LedgerReport } from '@fleet/core/payouts/ledger-report';
import type { Sighting } from '@fleet/core/payouts/payout';
import { earlierOf, laterOf } from '@fleet/core/time/days';
import type { Scope } from '../../db/scope';
import { importEvents, type Outcome } from '../../imports/events';
import { recordPayouts, sightingsOf, unseen } from '../../payouts/payouts';
import type { Write } from '../../records/write';
import type { Ledger, LedgerLine } from './read';

/** Reports what the ledger does to the account, and does it when given a `write`. */
export async function importLedger(
  scope: Scope & EditContext,
  { lines, problems }: Ledger,
  write?: Write,
): Promise<LedgerReport> {
  const { events, sightings } = sortOut(lines);
  const counts = { created: unseen(sightings, await sightingsOf(scope, TURO)).length, tripsPaid: 0, unknownTrips: 0 };
  const affected = write && (await recordPayouts(write, TURO, sightings)).affected;

  function onOutcome({ trip, before, arrived, news }: Outcome): void {
    counts.created += news.length;
    if (arrived.every(({ payload }) => payload.row?.label)) return;
    if (!trip) counts.unknownTrips += 1;
    else if (trip.payoutState === 'paid' && before?.payoutState !== 'paid') counts.tripsPaid += 1;
  }
  await importEvents(scope, { platformName: TURO, events, affected, onOutcome }, write);

  const days = lines.map(({ date }) => date);
  return {
    kind: 'ledger',
    ...counts,
    updated: 0,
    unchanged: lines.length - counts.created,
    problems,
    period: { from: days.reduce(earlierOf), to: days.reduce(laterOf) },
    total: sumOf(lines, ({ isPayout, amount }) => (isPayout ? 0 : amount)),
    paidOut: sumOf(sightings, ({ amount }) => amount),
    payouts: sightings.length,
  };
}

function sortOut(lines: LedgerLine[]): { events: TripEvent[]; sightings: Sighting[] } {
  const events: TripEvent[] = [];
  const sightings: Sighting[] = [];
  const seen = new Map<string, number>();
  for (const { isPayout, externalRef, ...row } of lines) {
    // Rows have no id. Numbering the identical ones makes two in one file two payments, and the same in a second file none.
    const content = `${isPayout ? 'payout' : row.label ? 'other' : 'trip'} ${row.date} ${row.amount}`;
    const count = (seen.get(`${externalRef} ${content}`) ?? 0) + 1;
    seen.set(`${externalRef} ${content}`, count);
    const source = { via: 'ledger', origin: `${content} #${count}` } as const;
    const occurredAt = `${row.date}T00:00:00.000Z`;
    if (isPayout) sightings.push({ ...source, date: row.date, amount: row.amount, externalRef: null });
    else events.push({ ...source, kind: 'ledger_row', externalRef, occurredAt, undated: false, payload: { row } });
  }
  return { events, sightings };
}
