import { randomUUID } from 'node:crypto';
import { messages } from '@fleet/core/messages/message';
import * as field from '@fleet/core/records/fields';
import { sql } from 'kysely';
import { z } from 'zod';
import { type Answer, answerTo, NO_ANSWER } from '../assistant/answer';
import { reportRequestError } from '../http/errors';
import { listOf, listQuery, pageOf } from '../http/paging';
import { bodyOf, createRoutes, describe, queryOf, type RequestContext, reading } from '../http/routes';
import { updateRoute } from '../records/routes';
import { saveRecord } from '../records/save-record';
import { findEncoded } from '../records/store';
import { shown, shownSchema, type View } from '../records/view';
import type { Write } from '../records/write';
import { appendMessage } from './append';
import { enqueueThread } from './enqueue-thread';

const view: View<'messages'> = {
  shape: { status: z.literal('sent').describe('A message is queued or failed only while it is on the phone.') },
  show: () => ({ status: 'sent' }),
};
const posted = messages.create.extend({ id: field.id.optional() });
const reply = shownSchema('messages', view);

export const messageRoutes = createRoutes();
messageRoutes.route('/', updateRoute('threads'));

describe(messageRoutes, 'get', '/messages', {
  summary: 'List the thread, oldest first',
  query: listQuery,
  reply: listOf(reply),
});
messageRoutes.get('/messages', async (c) => {
  const { cursor = null, limit } = queryOf(c, listQuery);
  const { accountId } = c.var.session;
  const last = sql`select position from messages where account_id = ${accountId} and id = ${cursor}`;
  const page = sql`and position > coalesce((${last}), 0) order by position limit ${limit + 1}`;
  const rows = await reading(c, (scope) => findEncoded(scope, 'messages', {}, page));
  const items = rows.map((row) => shown(accountId, row, c.var.services.now(), view));
  return c.json(pageOf(items, limit));
});

describe(messageRoutes, 'post', '/messages', {
  summary: 'Send a message. Unless a person has the thread, the assistant’s answer follows it at once.',
  body: posted,
  reply,
  status: 201,
});
messageRoutes.post('/messages', async (c) => {
  const { id = randomUUID(), body } = await bodyOf(c, posted);
  // Worked out before the write, which holds the account's lock.
  const answer = body ? await answerOrApology(c, body) : undefined;
  async function afterwards(write: Write): Promise<void> {
    const [message] = await findEncoded(write, 'messages', { id });
    if (message?.escalated) await enqueueThread(write);
    else if (answer) await appendMessage(write, { sender: 'assistant', ...answer });
  }
  return c.json(await saveRecord(c, { action: 'create', kind: 'messages', id }, { view, afterwards }), 201);
});

/** A fault in the assistant must not hold up the message, and the edits queued behind it. */
function answerOrApology(c: RequestContext, question: string): Promise<Answer> {
  return reading(c, (scope) => answerTo(scope, question, c.var.services.now())).catch((error) => {
    reportRequestError(error, c);
    return NO_ANSWER;
  });
}
