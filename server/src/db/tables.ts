import type { TripEvent } from '@fleet/core/imports/trip-event';
import type { EncodedOf, Kind } from '@fleet/core/records/kinds';
import type { Instant } from '@fleet/core/time/zones';
import type { CareTables } from '../wiring/care';
import type { CostsTables } from '../wiring/costs';
import type { MailTables } from '../wiring/mail';
import type { OfflineTables } from '../wiring/offline';
import type { ReportsTables } from '../wiring/reports';
import type { ScheduleTables } from '../wiring/schedule';
import type { StatementsTables } from '../wiring/statements';
import type { SupportTables } from '../wiring/support';

export type Owned<Columns> = Columns & { accountId: string };

/** A record's table has its schema's fields, and the version of the write that last changed it. */
type RecordTables = { [K in Kind]: Owned<EncodedOf<K> & { version: number }> };

/** The rest stay on the server. */
export interface Tables
  extends RecordTables,
    ScheduleTables,
    CareTables,
    MailTables,
    OfflineTables,
    ReportsTables,
    SupportTables,
    CostsTables,
    StatementsTables {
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
  sessions: Owned<{
    id: string;
    refreshHash: string;
    deviceName: string;
    lastSeenAt: Instant;
    createdAt: Instant;
    expiresAt: Instant;
  }>;
  uploads: Owned<{ digest: string; occurredAt: Instant; paidBefore: string | null }>;
  importEvents: Owned<TripEvent & { platformName: string; receivedAt: Instant }>;
}
