import { accounts } from '@fleet/core/account/account';
import { encodeRecord } from '@fleet/core/records/kinds';
import { createRoutes, describe, type Routes, reading } from '../http/routes';
import { tryLimit } from '../http/try-limit';
import { saveRecord } from '../records/save-record';
import { accountOf } from '../records/store';
import type { Services } from '../services';
import { archiveOf } from './archive';
import { deleteAccount } from './delete-account';

export const accountRoutes = createRoutes();

describe(accountRoutes, 'get', '/account', { summary: 'Read the account', reply: accounts.record });
accountRoutes.get('/account', async (c) => c.json(encodeRecord('accounts', await reading(c, accountOf))));

describe(accountRoutes, 'patch', '/account', {
  summary: 'Change the account’s settings',
  body: accounts.update,
  reply: accounts.record,
});
accountRoutes.patch('/account', async (c) => {
  const edit = { action: 'update', kind: 'accounts', id: c.var.session.accountId } as const;
  const { accountId: _, ...account } = await saveRecord(c, edit);
  return c.json(account);
});

describe(accountRoutes, 'delete', '/account', { summary: 'Delete the account and all that it holds, at once' });
accountRoutes.delete('/account', async (c) => {
  await deleteAccount(c.var.services, c.var.session.accountId);
  return c.body(null, 204);
});

export function archiveRoutes(services: Services): Routes {
  const routes = createRoutes();
  // Each download holds a database connection while it lasts.
  const downloads = tryLimit(services, 'archive', 5, 15);

  describe(routes, 'get', '/account/archive', {
    summary: 'Download all of the account’s data',
    reply: 'application/zip',
  });
  routes.get('/account/archive', async (c) => {
    const { accountId } = c.var.session;
    await downloads.spend(c, accountId);
    return c.body(archiveOf(services, accountId), 200, {
      'Content-Type': 'application/zip',
      'Content-Disposition': 'attachment; filename="rental-fleet.zip"',
    });
  });
  return routes;
}
