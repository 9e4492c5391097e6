import type { z } from 'zod';
import { accounts } from '../account/account';
import { adjustments } from '../adjustments/adjustment';
import { blocks } from '../blocks/block';
import { expenses } from '../expenses/expense';
import { guests } from '../guests/guest';
import { tasks } from '../tasks/task';
import { trips } from '../trips/trip';
import { vehicles } from '../vehicles/vehicle';
import { careKinds } from '../wiring/care-kinds';
import { costsKinds } from '../wiring/costs-kinds';
import { mailKinds } from '../wiring/mail-kinds';
import { offlineKinds } from '../wiring/offline-kinds';
import { reportsKinds } from '../wiring/reports-kinds';
import { scheduleKinds } from '../wiring/schedule-kinds';
import { statementsKinds } from '../wiring/statements-kinds';
import { supportKinds } from '../wiring/support-kinds';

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
  ...scheduleKinds,
  ...careKinds,
  ...mailKinds,
  ...offlineKinds,
  ...reportsKinds,
  ...supportKinds,
  ...costsKinds,
  ...statementsKinds,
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
  return kinds[kind].record.parse(encoded) as RecordOf<K>;
}

export function encodeRecord<K extends Kind>(kind: K, record: RecordOf<K>): EncodedOf<K> {
  const schema: z.ZodType = kinds[kind].record;
  return schema.encode(record) as EncodedOf<K>;
}
