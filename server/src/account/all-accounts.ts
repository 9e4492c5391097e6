import type { Account } from '@fleet/core/account/account';
import type { Database } from '../db/connect';
import { withPolicy } from '../db/scope';

/** For work that visits each account in turn. */
export function allAccounts(database: Database): Promise<Pick<Account, 'id' | 'email' | 'currency' | 'timezone'>[]> {
  return withPolicy(database, 'scheduler', 'on', (tx) =>
    tx.selectFrom('accounts').select(['id', 'email', 'currency', 'timezone']).execute(),
  );
}
