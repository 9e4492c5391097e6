import { findDependents } from '@fleet/core/edits/dependents';
import type { Edit } from '@fleet/core/edits/edit';
import type { Books } from '@fleet/core/records/books';
import { addPreviousMileage } from '@fleet/core/vehicles/previous-mileage';
import type { Device } from '../device/device';
import type { Outbox } from './outbox';
import { dropSuperseded, sortOut } from './parking';
import { replaceRefusedCreate } from './refused-create';
import { tryEdit } from './view';

/** Checks an edit against the books that the host sees, and puts it in the outbox. */
export async function enqueue(
  outbox: Outbox,
  books: Books,
  requestedEdit: Edit,
  { now, randomId }: Pick<Device, 'now' | 'randomId'>,
): Promise<void> {
  const edit = addPreviousMileage(requestedEdit, books);
  const madeAt = now();
  const changes = tryEdit(books, edit, madeAt);
  const entry = {
    edit: edit.action === 'create' ? edit : { ...edit, dependents: findDependents(changes, edit).length },
    madeAt,
    idempotencyKey: randomId(),
  };
  const parked = sortOut(outbox.store.getState().entries).parked.filter((each) => each.edit.id === edit.id);
  if (edit.action === 'create' && parked[0]) return replaceRefusedCreate(outbox, parked[0], entry);

  await outbox.add({ ...entry, overrules: parked.map(({ number }) => number) });
  // The edit is saved even if this fails, and it is done again before anything is sent.
  await dropSuperseded(outbox).catch(() => {});
}
