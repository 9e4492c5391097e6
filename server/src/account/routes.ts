import { accounts } from '@fleet/core/account/account';
import { encodeRecord } from '@fleet/core/records/kinds';
import { createRoutes, describe, reading } from '../http/routes';
import { saveRecord } from '../records/routes';
import { accountOf } from '../records/store';

export const accountRoutes = createRoutes();

describe(accountRoutes, 'get', '/account', { summary: 'Read the account', reply: accounts.record });
accountRoutes.get('/account', async (c) => c.json(encodeRecord('accounts', await reading(c, accountOf))));

describe(accountRoutes, 'patch', '/account', {
  summary: 'Change the account’s settings',
  body: accounts.update,
  reply: accounts.record,
});
accountRoutes.patch('/account', async (c) =>
  c.json(await saveRecord(c, { action: 'update', kind: 'accounts', id: c.var.session.accountId })),
);
