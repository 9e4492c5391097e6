import { sortBy } from '@fleet/core/collections';
import { derivedId } from '@fleet/core/records/derived-id';
import { reminderStates } from '@fleet/core/reminders/reminders';
import { reminderKinds } from '@fleet/core/reminders/routines';
import { z } from 'zod';
import { listOf, listQuery, pageOf } from '../http/paging';
import { createRoutes, describe, queryOf, reading } from '../http/routes';
import { findReminders, whenNotified } from './reminders';

const shownReminder = z.object({
  id: z.guid(),
  vehicleId: z.guid(),
  kind: z.enum(reminderKinds),
  title: z.string(),
  ownReminderId: z.guid().nullable(),
  dueDate: z.iso.date().nullable(),
  dueMileage: z.int().nullable(),
  state: z.enum(reminderStates),
  notifiedAt: z.iso.datetime().nullable(),
});

export const reminderRoutes = createRoutes();

describe(reminderRoutes, 'get', '/reminders', {
  summary: 'List each open reminder, and the one finished before it',
  query: listQuery,
  reply: listOf(shownReminder),
});
reminderRoutes.get('/reminders', async (c) => {
  const { cursor = '', limit } = queryOf(c, listQuery);
  const rows = await reading(c, async (scope) => {
    const all = await findReminders(scope, c.var.services.now());
    const rest = all
      .map((reminder) => ({ ...reminder, id: derivedId(scope.accountId, reminder.key) }))
      .filter(({ id }) => id > cursor);
    const page = sortBy(rest, ({ id }) => id).slice(0, limit + 1);
    const notifiedAt = await whenNotified(scope, page);
    return page.map(
      (reminder): z.output<typeof shownReminder> => ({
        id: reminder.id,
        vehicleId: reminder.car.id,
        kind: reminder.routine.kind,
        title: reminder.routine.title,
        ownReminderId: reminder.routine.ownReminderId,
        dueDate: reminder.dueDate,
        dueMileage: reminder.dueMileage,
        state: reminder.state,
        notifiedAt: notifiedAt(reminder, 'overdue') ?? notifiedAt(reminder, 'due') ?? null,
      }),
    );
  });
  return c.json(pageOf(rows, limit));
});
