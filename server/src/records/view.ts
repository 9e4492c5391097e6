import type { Filter } from '@fleet/core/edits/lookup';
import * as field from '@fleet/core/records/fields';
import { type EncodedOf, type Kind, kinds } from '@fleet/core/records/kinds';
import { Refusal } from '@fleet/core/refusal';
import type { Instant } from '@fleet/core/time/zones';
import { z } from 'zod';
import type { Scope } from '../db/scope';
import { findEncoded } from './store';

type Fields = Record<string, unknown>;
export type Shown = Fields & { id: string };

/** Fields that the API has and the stored record does not. */
export interface View<K extends Kind> {
  shape: Record<string, z.ZodType>;
  show(record: EncodedOf<K>, now: Instant): Fields;
  /** Turns a body that may name them into the record's own fields. */
  accept?(body: Fields, now: Instant): Fields;
}

export function shownSchema<K extends Kind>(kind: K, view?: View<K>): z.ZodType {
  return z.object({ accountId: field.id, ...kinds[kind].record.shape, ...view?.shape });
}

export function shown<K extends Kind>(accountId: string, row: EncodedOf<K>, now: Instant, view?: View<K>): Shown {
  return { ...(row as Shown), accountId, ...view?.show(row, now) };
}

export async function showRecord<K extends Kind>(
  scope: Scope,
  kind: K,
  id: string,
  now: Instant,
  view?: View<K>,
): Promise<Shown> {
  const [row] = await findEncoded(scope, kind, { id } as Filter<K>);
  if (!row) throw new Refusal('not_found', `There is no ${kinds[kind].noun} with this id`);
  return shown(scope.accountId, row, now, view);
}
