import type { TripEvent } from '@fleet/core/imports/trip-event';
import type { Notification } from '@fleet/core/notifications/notification';
import type { Sighting } from '@fleet/core/payouts/payout';
import type { EncodedOf, Kind } from '@fleet/core/records/kinds';
import type { Instant } from '@fleet/core/time/zones';
import type { Article } from '../assistant/articles';
import type { Agent } from '../back-office/agents';
import type { SpreadsRow } from '../finances/car-spreads';
import type { ReceiptImagesTable } from '../receipts/images';
import type { StatementMemoryRow } from '../statements/memory';

export type Owned<Columns> = Columns & { accountId: string };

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
  notifications: Owned<Notification & { version: number }>;
  devices: Owned<{ id: string; token: string; name: string; registeredAt: Instant }>;
  mails: Owned<{ id: string; raw: Buffer; receivedAt: Instant }>;
  payoutSightings: Owned<Omit<Sighting, 'amount'> & { platformName: string; amount: string }>;
  resetCodes: Owned<{ hash: string; triesLeft: number; expiresAt: Instant }>;
  helpArticles: Article;
  agents: Agent & { passwordHash: string };
  agentSessions: { tokenHash: string; agentId: string; expiresAt: Instant };
  statementMemory: Owned<StatementMemoryRow>;
  receiptImages: ReceiptImagesTable;
  carSpreads: Owned<SpreadsRow>;
}
