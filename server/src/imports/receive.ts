import type { Channel, TripEvent, TripFacts } from '@fleet/core/imports/trip-event';
import type { Cents } from '@fleet/core/money/cents';
import { laterOf } from '@fleet/core/time/days';
import { dayIn, type Instant, instantOf } from '@fleet/core/time/zones';
import { digestOf } from '../digest';
import { recordPayouts } from '../payouts/payouts';
import type { Write } from '../records/write';
import { announcePayout, announceTrip } from './announce';
import { importEvents, type Outcome } from './events';
import { eventsOf } from './stored-events';

/** One thing that a platform said, in a mail or through the API. */
export interface Report {
  platformName: string;
  via: Channel;
  /** Names the mail, so that a better reading of it replaces the first. Other reports go by their content. */
  origin?: string;
  kind: TripEvent['kind'];
  /** A payout may name no reservation. */
  externalRef?: string;
  /** When the platform wrote it, if that is known. */
  occurredAt?: Instant;
  facts: TripFacts;
  /** A payout's sum. */
  amount?: Cents;
}

export interface Received {
  result: Outcome['result'];
  tripId: string | null;
}

/** Applies a report to the books, and notifies the host of what is new in it. */
export async function receive(write: Write, report: Report): Promise<Received> {
  const { platformName, via, kind, externalRef, occurredAt, facts, amount } = report;
  const origin = report.origin ?? digestOf(JSON.stringify([kind, externalRef, occurredAt, facts, amount]));
  const date = dayIn(occurredAt ?? write.now, write.account.timezone);
  // Copies of one mail can differ in their time, as a forward by hand keeps only the minute.
  const sighting = {
    via,
    date,
    externalRef: externalRef ?? null,
    origin: via === 'mail' ? `${date} ${amount}` : origin,
  };
  const { added, affected } = await recordPayouts(
    write,
    platformName,
    amount === undefined ? [] : [{ ...sighting, amount }],
  );
  for (const payout of added.filter(({ externalRef }) => !externalRef)) await announcePayout(write, payout);

  const events = externalRef ? [await eventOf(write, { ...report, externalRef }, origin)] : [];
  const outcomes: Outcome[] = [];
  const onOutcome = (outcome: Outcome): unknown => outcome.arrived.length > 0 && outcomes.push(outcome);
  await importEvents(write, { platformName, events, affected, onOutcome }, write);
  const [outcome] = outcomes;
  if (!outcome) return { result: added.length > 0 ? 'created' : 'unchanged', tripId: null };
  await announceTrip(write, outcome, origin);
  return { result: outcome.result, tripId: outcome.trip?.id ?? null };
}

async function eventOf(write: Write, report: Report & { externalRef: string }, origin: string): Promise<TripEvent> {
  const { platformName, via, kind, externalRef, occurredAt, facts } = report;
  // As it will come back from the database, so that a repeat compares as equal.
  const event = { kind, externalRef, via, origin, undated: !occurredAt, payload: JSON.parse(JSON.stringify(facts)) };
  if (occurredAt) return { ...event, occurredAt };

  // An event with no time of its own counts as the newest, unless it repeats one.
  const earlier = await eventsOf(write, platformName, [externalRef]);
  const afterEach = earlier.map((old) => instantOf(Date.parse(old.occurredAt) + 1));
  return earlier.find((old) => old.origin === origin) ?? { ...event, occurredAt: afterEach.reduce(laterOf, write.now) };
}
