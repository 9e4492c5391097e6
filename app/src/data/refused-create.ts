import type { Edit } from '@fleet/core/edits/edit';
import type { Outbox, OutboxEntry } from './outbox';

/** An update that states one of these depends on the record's previous state, so no create can replace it. */
const UNMERGEABLE_FIELDS = ['cancelledAt', 'fromOccurrence'];

function findMergeableUpdates(entries: OutboxEntry[], create: Edit): OutboxEntry[] {
  return entries.filter(
    ({ edit: { action, id, fields = {} } }) =>
      action === 'update' && id === create.id && !UNMERGEABLE_FIELDS.some((name) => name in fields),
  );
}

/** `create` with the fields that its record's updates in `entries` have set since. */
export function mergeUpdates(create: Edit, entries: OutboxEntry[]): Edit {
  const updatedFields = findMergeableUpdates(entries, create).map(({ edit }) => edit.fields);
  return { ...create, fields: Object.assign({}, create.fields, ...updatedFields) };
}

/** Stores `correction` at the position of `refused`, and drops the record's updates whose fields it states again. */
export async function replaceRefusedCreate(
  outbox: Outbox,
  refused: OutboxEntry,
  correction: Pick<OutboxEntry, 'edit' | 'madeAt' | 'idempotencyKey'>,
): Promise<void> {
  const { fields = {} } = correction.edit;
  // `previousMileage` only qualifies an update's `mileage`, so no create states it.
  const isRestated = (name: string): boolean => name in fields || name === 'previousMileage';
  const superseded = findMergeableUpdates(outbox.store.getState().entries, refused.edit).filter(
    ({ number, edit }) => number > refused.number && Object.keys(edit.fields ?? {}).every(isRestated),
  );
  // `refusal` is cleared last, so a kill between these writes neither loses the updates nor sends them.
  await outbox.amend(refused, { edit: mergeUpdates(refused.edit, superseded) });
  await outbox.drop(superseded);
  await outbox.amend(refused, { ...correction, refusal: undefined });
}
