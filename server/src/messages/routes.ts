import { randomUUID } from 'node:crypto';
import { messages } from '@fleet/core/messages/message';
import { threads } from '@fleet/core/messages/thread';
import * as field from '@fleet/core/records/fields';
import type { EncodedOf } from '@fleet/core/records/kinds';
import { sql } from 'kysely';
import { z } from 'zod';
import { type Answer, answerTo, NO_ANSWER } from '../assistant/answer';
import { reportRequestError } from '../http/errors';
import { bodyOf, createRoutes, describe, queryOf, type RequestContext, reading, writing } from '../http/routes';
import { idParam, listOf, listQuery, pageOf, saveRecord } from '../records/routes';
import { findEncoded } from '../records/store';
import { applyEdit } from '../records/write';
import { appendMessage } from './append';

const posted = messages.create.extend({ id: field.id.optional() });
const reply = messages.record.extend({
  status: z.literal('sent').describe('A message is queued or failed only while it is on the phone.'),
});
const sent = (message: EncodedOf<'messages'>): z.input<typeof reply> => ({ ...message, status: 'sent' });

export const messageRoutes = createRoutes();

describe(messageRoutes, 'get', '/messages', {
  summary: 'List the thread, oldest first',
  query: listQuery,
  reply: listOf(reply),
});
messageRoutes.get('/messages', async (c) => {
  const { cursor = null, limit } = queryOf(c, listQuery);
  const rows = await reading(c, (scope) => {
    const last = sql`select position from messages where account_id = ${scope.accountId} and id = ${cursor}`;
    const page = sql`and position > coalesce((${last}), 0) order by position limit ${limit + 1}`;
    return findEncoded(scope, 'messages', {}, page);
  });
  return c.json(pageOf(rows.map(sent), limit));
});

describe(messageRoutes, 'post', '/messages', {
  summary: 'Send a message. Unless a person has the thread, the assistant’s answer follows it at once.',
  body: posted,
  reply,
  status: 201,
});
messageRoutes.post('/messages', async (c) => {
  const { id = randomUUID(), ...fields } = await bodyOf(c, posted);
  // Worked out before the write, which holds the account's lock.
  const answer = fields.body ? await answerOrApology(c, fields.body) : undefined;
  const saved = await writing(c, async (write) => {
    await applyEdit(write, { action: 'create', kind: 'messages', id, fields });
    const [message] = (await findEncoded(write, 'messages', { id })).map(sent);
    if (answer && !message?.escalated) await appendMessage(write, { sender: 'assistant', ...answer });
    return message;
  });
  return c.json(saved, 201);
});

describe(messageRoutes, 'patch', '/threads/{id}', {
  summary: 'Mark messages as read',
  body: threads.update,
  reply: threads.record,
});
messageRoutes.patch('/threads/:id', async (c) =>
  c.json(await saveRecord(c, { action: 'update', kind: 'threads', id: idParam(c) })),
);

/** A fault in the assistant must not hold up the message, and the edits queued behind it. */
function answerOrApology(c: RequestContext, question: string): Promise<Answer> {
  return reading(c, (scope) => answerTo(scope, question, c.var.services.now())).catch((error) => {
    reportRequestError(error, c);
    return NO_ANSWER;
  });
}
