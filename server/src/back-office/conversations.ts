import type { Message } from '@fleet/core/messages/message';
import type { Thread } from '@fleet/core/messages/thread';
import { Refusal } from '@fleet/core/refusal';
import { sql } from 'kysely';
import { withPolicy } from '../db/scope';
import type { Owned } from '../db/tables';
import { appendMessage } from '../messages/append';
import { notify } from '../notifications/notify';
import { findRecords } from '../records/store';
import { type Write, writeAccount } from '../records/write';
import type { Services } from '../services';
import type { Agent } from './agents';

// Every read here runs under the agents' policy, so PostgreSQL itself withholds the rest of each account.

export interface Queued extends Owned<Thread> {
  /** The start of what the host last wrote. */
  excerpt: string | null;
}

export interface Conversation extends Owned<Thread> {
  messages: Message[];
}

/** Every escalated thread: those that wait, longest first, then those that have their reply. */
export function queueOf({ database }: Services, agent: Agent): Promise<Queued[]> {
  return withPolicy(database, 'agent_id', agent.id, (tx) =>
    tx
      .selectFrom('threads')
      .selectAll()
      .select(({ selectFrom }) =>
        selectFrom('messages')
          .select(sql<string>`left(body, 200)`.as('excerpt'))
          .whereRef('messages.accountId', '=', 'threads.accountId')
          .where('sender', '=', 'host')
          .where('body', '<>', '')
          .orderBy('position', 'desc')
          .limit(1)
          .as('excerpt'),
      )
      .where('escalated', '=', true)
      .orderBy('waitingSince', (order) => order.asc().nullsLast())
      .orderBy('hostEmail')
      .execute(),
  );
}

export function conversationOf(
  { database }: Services,
  agent: Agent,
  accountId: string,
): Promise<Conversation | undefined> {
  return withPolicy(database, 'agent_id', agent.id, async (tx) => {
    const [thread] = await findRecords({ tx, accountId }, 'threads', { escalated: true });
    const messages = await findRecords({ tx, accountId }, 'messages', { confidential: false });
    return thread && { ...thread, accountId, messages: messages.toSorted((a, b) => a.position - b.position) };
  });
}

export interface AgentReply {
  /** Made with the form, so that sending it twice replies once. */
  key: string;
  body: string;
  close: boolean;
  /** How many messages the thread had when the agent read it. */
  seen: number;
}

export async function sendReply(services: Services, agent: Agent, accountId: string, reply: AgentReply): Promise<void> {
  const { key, body, close, seen } = reply;
  async function work(write: Write): Promise<void> {
    const [thread] = await findRecords(write, 'threads', { escalated: true });
    if (!thread) throw new Refusal('not_found', 'This conversation is no longer with support');
    if (close && thread.messageCount > seen) {
      throw new Refusal('invalid', 'There is a new message. Read it before you close');
    }
    await appendMessage(write, { sender: 'agent', agentName: agent.name, body, handTo: close ? 'assistant' : null });
    if (!body) return;
    // The reply itself stays off the lock screen.
    const news = { title: 'Support replied', body: `${agent.name} answered your message.` };
    await notify(write, { key: `reply ${key}`, screen: 'Messages', ...news });
  }
  await writeAccount(services, accountId, work, { key, request: 'an agent’s reply' });
}
