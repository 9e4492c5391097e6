import { sumOf } from '@fleet/core/collections';
import type { EditContext } from '@fleet/core/edits/edit';
import { type TripEvent, TURO } from '@fleet/core/imports/trip-event';
import type { LedgerReport } from '@fleet/core/payouts/ledger-report';
import type { Sighting } from '@fleet/core/payouts/payout';
import { earlierOf, laterOf } from '@fleet/core/time/days';
import type { Scope } from '../../db/scope';
import { importEvents, type Outcome } from '../../imports/events';
import { inTurns } from '../../in-turns';
import { recordPayouts, sightingsOf, unseen } from '../../payouts/payouts';
import type { Write } from '../../records/write';
import type { Ledger, LedgerLine } from './read';
import { omitRepeats } from './repeats';

/** Reports what the ledger does to the account, and does it when given a `write`. */
export async function importLedger(
  scope: Scope & EditContext,
  { lines, problems }: Ledger,
  write?: Write,
): Promise<LedgerReport> {
  const days = lines.map(({ row }) => row.date);
  const period = { from: days.reduce(earlierOf), to: days.reduce(laterOf) };
  const { events: allEvents, sightings } = await partitionLines(lines);
  const events = await omitRepeats(scope, allEvents, period);
  const counts = { created: unseen(sightings, await sightingsOf(scope, TURO)).length, tripsPaid: 0, unknownTrips: 0 };
  const affected = write && (await recordPayouts(write, TURO, sightings)).affected;

  function onOutcome({ trip, before, arrived, news }: Outcome): void {
    // The stored rows of a trip that was deleted with its car count again, because they recreate it.
    counts.created += trip && !before ? arrived.length : news.length;
    if (arrived.every(({ payload }) => payload.row?.label)) return;
    if (!trip) counts.unknownTrips += 1;
    else if (trip.payoutState === 'paid' && before?.payoutState !== 'paid') counts.tripsPaid += 1;
  }
  await importEvents(scope, { platformName: TURO, events, affected, onOutcome }, write);

  return {
    kind: 'ledger',
    ...counts,
    updated: 0,
    unchanged: lines.length - counts.created,
    problems,
    period,
    total: sumOf(lines, ({ isPayout, row }) => (isPayout ? 0 : row.amount)),
    paidOut: sumOf(sightings, ({ amount }) => amount),
    payouts: sightings.length,
  };
}

/** Converts the earnings among `lines` to events, and the payouts to sightings. */
async function partitionLines(lines: LedgerLine[]): Promise<{ events: TripEvent[]; sightings: Sighting[] }> {
  const events: TripEvent[] = [];
  const sightings: Sighting[] = [];
  const occurrenceCounts = new Map<string, number>();
  await inTurns(lines, ({ isPayout, externalRef, row }) => {
    // Rows have no id. Numbering identical rows keeps them distinct within a file, and idempotent across files.
    const content = `${isPayout ? 'payout' : row.label ? 'other' : 'trip'} ${row.date} ${row.amount}`;
    const rowKey = `${externalRef} ${content}`;
    const occurrence = (occurrenceCounts.get(rowKey) ?? 0) + 1;
    occurrenceCounts.set(rowKey, occurrence);
    const origin = `${content} #${occurrence}`;
    if (isPayout) {
      sightings.push({ via: 'ledger', origin, date: row.date, amount: row.amount, externalRef: null });
    } else {
      const occurredAt = `${row.date}T00:00:00.000Z`;
      const payload = { row };
      events.push({ kind: 'ledger_row', externalRef, via: 'ledger', origin, occurredAt, undated: false, payload });
    }
  });
  return { events, sightings };
}
