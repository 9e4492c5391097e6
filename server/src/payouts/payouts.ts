import { fromDecimal, toDecimal } from '@fleet/core/money/cents';
import { type Payout, payoutsSeen, type Sighting } from '@fleet/core/payouts/payout';
import { USUAL_WAIT_DAYS } from '@fleet/core/payouts/unpaid';
import { put, remove } from '@fleet/core/records/books';
import { addDays, type Day, earlierOf, laterOf } from '@fleet/core/time/days';
import { sql } from 'kysely';
import type { Scope } from '../db/scope';
import { upsert } from '../db/upsert';
import { findRecords, saveChanges } from '../records/store';
import type { Write } from '../records/write';

/** The days on which a platform paid out its whole balance, in order. */
export async function payoutDaysOf({ tx, accountId }: Scope, platformName: string): Promise<Day[]> {
  const rows = await tx
    .selectFrom('payouts')
    .select('date')
    .where('accountId', '=', accountId)
    .where('platformName', '=', platformName)
    .where('externalRef', 'is', null)
    .orderBy('date')
    .execute();
  return rows.map(({ date }) => date);
}

export async function sightingsOf({ tx, accountId }: Scope, platformName: string): Promise<Sighting[]> {
  const rows = await tx
    .selectFrom('payoutSightings')
    .select(['via', 'origin', 'date', 'amount', 'externalRef'])
    .where('accountId', '=', accountId)
    .where('platformName', '=', platformName)
    .execute();
  return rows.map((row) => ({ ...row, amount: fromDecimal(row.amount) }));
}

export function unseen(sightings: Sighting[], earlier: Sighting[]): Sighting[] {
  const origins = new Set(earlier.map(({ origin }) => origin));
  return sightings.filter(({ origin }) => !origins.has(origin));
}

/** Brings the payout records up to date. The `affected` reservations must then be folded again. */
export async function recordPayouts(
  write: Write,
  platformName: string,
  sightings: Sighting[],
): Promise<{ added: Payout[]; affected: string[] }> {
  const earlier = sightings.length > 0 ? await sightingsOf(write, platformName) : [];
  const news = unseen(sightings, earlier);
  if (news.length === 0) return { added: [], affected: [] };
  const rows = news.map((sighting) => ({ ...sighting, platformName, amount: toDecimal(sighting.amount) }));
  await upsert(write, 'payoutSightings', ['platformName', 'origin'], rows);

  const stored = await findRecords(write, 'payouts', { platformName });
  const current = payoutsSeen(platformName, [...earlier, ...news]);
  const [added, gone] = [without(current, stored), without(stored, current)];
  await saveChanges(write, [
    ...added.map((each) => put('payouts', each)),
    ...gone.map(({ id }) => remove('payouts', id)),
  ]);
  const days = [...added, ...gone].filter(({ externalRef }) => !externalRef).map(({ date }) => date);
  return { added, affected: days.length > 0 ? await reservationsSettledAround(write, platformName, days) : [] };
}

function without(payouts: Payout[], others: Payout[]): Payout[] {
  const ids = new Set(others.map(({ id }) => id));
  return payouts.filter(({ id }) => !ids.has(id));
}

/** The trips whose paid mark or day a payout on one of these days could change. */
async function reservationsSettledAround(
  { tx, accountId }: Scope,
  platformName: string,
  days: Day[],
): Promise<string[]> {
  const first = days.reduce(earlierOf);
  const rows = await tx
    .selectFrom('trips')
    .select('externalRef')
    .where('accountId', '=', accountId)
    .where('platformName', '=', platformName)
    .where('returnLocal', '<', days.reduce(laterOf))
    .where((where) =>
      where('payoutState', '=', 'pending')
        .or('paidOn', '>=', first)
        .or(where('returnLocal', '>=', addDays(first, -USUAL_WAIT_DAYS)).and('paidOn', 'is', null)),
    )
    // The host's word and a ledger's both outrank a payout's day.
    .where('hostMarkedPayout', '=', false)
    .where(sql<boolean>`payments = '[]'`)
    .execute();
  return rows.flatMap(({ externalRef }) => externalRef ?? []);
}
