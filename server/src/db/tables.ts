import type { TripEvent } from '@fleet/core/imports/trip-event';
import type { EncodedOf, Kind } from '@fleet/core/records/kinds';
import type { Instant } from '@fleet/core/time/zones';

type Owned<Columns> = Columns & { accountId: string };

/** A record's table has its schema's fields, and the version of the write that last changed it. */
type RecordTables = { [K in Kind]: Owned<EncodedOf<K> & { version: number }> };

/** The rest stay on the server. */
export interface Tables extends RecordTables {
  writes: Owned<{
    version: number;
    id: string;
    idempotencyKey: string | null;
    request: string | null;
    reply: unknown;
    at: Instant;
  }>;
  deletions: Owned<{ version: number; id: string; kind: Kind; recordId: string }>;
  passwords: Owned<{ hash: string }>;
  sessions: Owned<{ id: string; refreshHash: string; createdAt: Instant; expiresAt: Instant }>;
  uploads: Owned<{ digest: string; occurredAt: Instant }>;
  importEvents: Owned<TripEvent & { platformName: string; receivedAt: Instant }>;
}
