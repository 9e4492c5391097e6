import { isSame } from '@fleet/core/collections';
import type { Edit } from '@fleet/core/edits/edit';
import type { Outbox, OutboxEntry } from './outbox';

const fieldNames = ({ edit }: OutboxEntry): string[] => Object.keys(edit.fields ?? {});

export function dependsOn(later: OutboxEntry, earlier: OutboxEntry): boolean {
  const { action, id } = earlier.edit;
  if (later.overrules?.includes(earlier.number)) return false;
  if (action === 'create') return later.edit.id === id || Object.values(later.edit.fields ?? {}).includes(id);
  return later.edit.id === id && fieldNames(later).some((name) => fieldNames(earlier).includes(name));
}

/** The refused entries are parked, with those that depend on them. The rest are ready to go on. */
export function sortOut(entries: OutboxEntry[]): { ready: OutboxEntry[]; parked: OutboxEntry[] } {
  const ready: OutboxEntry[] = [];
  const parked: OutboxEntry[] = [];
  for (const entry of entries) {
    const isParked = entry.refusal || parked.some((earlier) => dependsOn(entry, earlier));
    (isParked ? parked : ready).push(entry);
  }
  return { ready, parked };
}

/** Takes out of the parked entries whatever the host has since decided otherwise. */
export async function dropSuperseded(outbox: Outbox): Promise<void> {
  const { entries } = outbox.store.getState();
  for (const entry of sortOut(entries).parked) {
    const { edit, number } = entry;
    const later = entries.filter((each) => each.number > number && each.edit.id === edit.id);
    if (later.some((each) => each.edit.action === 'delete')) await outbox.drop([entry]);
    else if (edit.action === 'update') {
      const names = fieldNames(entry);
      const setAgain = later
        .filter((each) => each.overrules?.includes(number) || names.every((name) => fieldNames(each).includes(name)))
        .flatMap(fieldNames);
      const left = Object.entries(edit.fields ?? {}).filter(([name]) => !setAgain.includes(name));
      if (left.length === 0) await outbox.drop([entry]);
      else if (left.length < names.length)
        await outbox.amend(entry, { edit: { ...edit, fields: Object.fromEntries(left) } });
    }
  }
}

/** Whether `edit` is an update that sets nothing but a reference to `targetId`. */
function isLinkTo({ action, fields = {} }: Edit, targetId: string): boolean {
  return action === 'update' && isSame(Object.values(fields), [targetId]);
}

/**
 * Discarding a create also drops its record's later edits, and the updates that only link to it. Other edits that
 * refer to it are sent and refused, so that the host decides about each.
 */
export function discard(outbox: Outbox, entry: OutboxEntry): Promise<void> {
  const { action, id } = entry.edit;
  if (action !== 'create') return outbox.drop([entry]);
  return outbox.drop(outbox.store.getState().entries.filter(({ edit }) => edit.id === id || isLinkTo(edit, id)));
}
