import { inAccount } from '../db/scope';
import { lockAccount } from '../records/write';
import type { Services } from '../services';

/** Every table's rows hang from the account's, so its sessions, mail, receipts and forwarding address go with it. */
export function deleteAccount({ database }: Services, accountId: string): Promise<void> {
  return inAccount(database, accountId, async (scope) => {
    await lockAccount(scope);
    await scope.tx.deleteFrom('accounts').where('accountId', '=', accountId).execute();
  });
}
