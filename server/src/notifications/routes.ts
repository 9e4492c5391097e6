import { newDevice, notificationPage, registeredDevice } from '@fleet/core/notifications/notification';
import { derivedId } from '@fleet/core/records/derived-id';
import { inAccount } from '../db/scope';
import { upsert } from '../db/upsert';
import { listQuery, pageOf } from '../http/paging';
import { bodyOf, createRoutes, describe, queryOf, reading } from '../http/routes';
import { announceReminders } from '../reminders/reminders';
import { endOfFeed, feedAfter } from './feed';

export const notificationRoutes = createRoutes();

describe(notificationRoutes, 'get', '/notifications', {
  summary: 'Read the notification feed, oldest first',
  query: listQuery,
  reply: notificationPage,
});
notificationRoutes.get('/notifications', async (c) => {
  const { cursor, limit } = queryOf(c, listQuery);
  // A phone in the background gets few chances to ask, so it must not have to wait for the scheduler's round.
  await announceReminders(c.var.services, c.var.session.accountId);
  return c.json(pageOf(await reading(c, (scope) => feedAfter(scope, cursor, limit + 1)), limit));
});

describe(notificationRoutes, 'post', '/devices', {
  summary: 'Register a phone, and learn where its feed starts',
  body: newDevice,
  reply: registeredDevice,
  status: 201,
});
notificationRoutes.post('/devices', async (c) => {
  const { services, session } = c.var;
  const { token, name } = await bodyOf(c, newDevice);
  const id = derivedId(session.accountId, `device ${token}`);
  const cursor = await inAccount(services.database, session.accountId, async (scope) => {
    await upsert(scope, 'devices', ['id'], [{ id, token, name, registeredAt: services.now() }]);
    return endOfFeed(scope);
  });
  return c.json({ id, cursor }, 201);
});
