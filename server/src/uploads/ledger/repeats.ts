import { isSame } from '@fleet/core/collections';
import { type TripEvent, type TripFacts, TURO } from '@fleet/core/imports/trip-event';
import type { Period } from '@fleet/core/time/days';
import { sql } from 'kysely';
import type { Scope } from '../../db/scope';
import { ofPlatform } from '../../imports/stored-events';
import { inTurns } from '../../in-turns';
import { selectFields } from '../../records/store';

type StoredRow = Pick<TripEvent, 'externalRef' | 'origin' | 'payload'>;

const getRowKey = ({ externalRef, origin }: StoredRow): string => `${externalRef} ${origin}`;

/**
 * Omits the events of each reservation that folding would leave unchanged, which is most of a ledger that overlaps an
 * earlier one. All of its `events` are stored already, and its trip is imported and has a car. A host cannot edit what
 * the rows contribute to such a trip, and the caller still folds the reservations that a new payout affects.
 */
export async function omitRepeats(scope: Scope, events: TripEvent[], period: Period): Promise<TripEvent[]> {
  const storedRows = await findStoredRows(scope, period);
  if (storedRows.length === 0) return events;
  const storedPayloads = new Map<string, TripFacts>();
  await inTurns(storedRows, (row) => storedPayloads.set(getRowKey(row), row.payload));
  const omittedReferences = await findAssignedReferences(scope);
  await inTurns(events, (event) => {
    if (!isSame(event.payload, storedPayloads.get(getRowKey(event)))) omittedReferences.delete(event.externalRef);
  });
  return events.filter(({ externalRef }) => !omittedReferences.has(externalRef));
}

/** Rows received before the account last changed are excluded, as they may have been folded in another time zone. */
function findStoredRows({ tx, accountId }: Scope, { from, to }: Period): Promise<StoredRow[]> {
  return selectFields(
    tx,
    ['externalRef', 'origin', 'payload'],
    sql`import_events
      where ${ofPlatform(accountId, TURO)} and kind = 'ledger_row' and occurred_at between ${from} and ${to}
        and received_at > (select at from writes join accounts using (account_id, version) where account_id = ${accountId})`,
  );
}

async function findAssignedReferences({ tx, accountId }: Scope): Promise<Set<string>> {
  const { rows } = await sql<{ externalRefs: string[] | null }>`
    select json_agg(external_ref) as external_refs from trips
    where ${ofPlatform(accountId, TURO)} and source = 'platform' and vehicle_id is not null`.execute(tx);
  return new Set(rows[0]?.externalRefs);
}
