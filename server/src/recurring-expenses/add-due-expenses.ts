import type { Edit } from '@fleet/core/edits/edit';
import { addDays } from '@fleet/core/time/days';
import { dayIn, type Instant } from '@fleet/core/time/zones';
import { readAccount, type Scope } from '../db/scope';
import { accountOf, findRecords } from '../records/store';
import { applyEdit, writeAccount } from '../records/write';
import type { Services } from '../services';

/** Adds the recurring expenses and loan payments whose day has come, however many were missed. */
export async function addDueExpenses(services: Services, accountId: string): Promise<void> {
  // Most runs find nothing, and those should neither lock the account nor raise its version.
  const edits = await readAccount(services.database, accountId, (scope) => catchUpEdits(scope, services.now()));
  if (edits.length === 0) return;
  await writeAccount(services, accountId, async (write) => {
    // Another server may have got here first.
    for (const edit of await catchUpEdits(write, write.now)) await applyEdit(write, edit);
  });
}

/** Their rules catch up on every save, so these edits need state nothing. */
async function catchUpEdits(scope: Scope, now: Instant): Promise<Edit[]> {
  const tomorrow = addDays(dayIn(now, (await accountOf(scope)).timezone), 1);
  const edits: Edit[] = [];
  for (const kind of ['recurringExpenses', 'loans'] as const) {
    const behind = await findRecords(scope, kind, { nextDate: { before: tomorrow } });
    for (const { id } of behind) edits.push({ action: 'update', kind, id, fields: {} });
  }
  return edits;
}
