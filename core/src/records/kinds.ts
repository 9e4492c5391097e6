import type { z } from 'zod';
import { accounts } from '../account/account';
import { adjustments } from '../adjustments/adjustment';
import { blocks } from '../blocks/block';
import { expenses } from '../expenses/expense';
import { guests } from '../guests/guest';
import { loans } from '../loans/loan';
import { mailboxes } from '../mail/mailbox';
import { reviewItems } from '../mail/review-item';
import { maintenance } from '../maintenance/maintenance';
import { messages } from '../messages/message';
import { threads } from '../messages/thread';
import { partners } from '../partners/partner';
import { partnerPayments } from '../partners/payment';
import { partnerShares } from '../partners/share';
import { partnerStatements } from '../partners/statement';
import { payouts } from '../payouts/payout';
import { receipts } from '../receipts/receipt';
import { recurringExpenses } from '../recurring-expenses/recurring-expense';
import { ownReminders } from '../reminders/own-reminder';
import { tasks } from '../tasks/task';
import { trips } from '../trips/trip';
import { readings } from '../vehicles/reading';
import { vehicles } from '../vehicles/vehicle';
import { parseCompiled } from './parse-compiled';

/** Every kind of record that a phone keeps a copy of, by the name of its table. */
export const kinds = {
  accounts,
  vehicles,
  guests,
  trips,
  adjustments,
  expenses,
  blocks,
  tasks,
  partners,
  partnerShares,
  partnerPayments,
  partnerStatements,
  readings,
  ownReminders,
  maintenance,
  payouts,
  mailboxes,
  reviewItems,
  messages,
  threads,
  recurringExpenses,
  loans,
  receipts,
};

export type Kind = keyof typeof kinds;
export const kindNames = Object.keys(kinds) as Kind[];

type Records = { [K in Kind]: z.output<(typeof kinds)[K]['record']> };
export type RecordOf<K extends Kind> = Records[K];
/** A record as JSON and PostgreSQL hold it, with amounts as decimal text. */
export type EncodedOf<K extends Kind> = Required<z.input<(typeof kinds)[K]['record']>>;
/** The fields that a host may write. */
export type FieldsOf<K extends Kind> = z.output<(typeof kinds)[K]['create']>;
/** A record whose derived fields are yet to be worked out. */
export type DraftOf<K extends Kind> = FieldsOf<K> &
  Pick<RecordOf<K>, ('id' | keyof (typeof kinds)[K]['managed']['shape']) & keyof RecordOf<K>>;

export function decodeRecord<K extends Kind>(kind: K, encoded: unknown): RecordOf<K> {
  const schema: z.ZodType = kinds[kind].record;
  return parseCompiled(schema, encoded) as RecordOf<K>;
}

export function encodeRecord<K extends Kind>(kind: K, record: RecordOf<K>): EncodedOf<K> {
  const schema: z.ZodType = kinds[kind].record;
  return schema.encode(record) as EncodedOf<K>;
}
