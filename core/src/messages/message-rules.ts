import type { EditContext, Rule } from '../edits/edit';
import { findById, type Lookup } from '../edits/lookup';
import { type Change, put } from '../records/books';
import type { DraftOf } from '../records/kinds';
import { fieldRefusal } from '../refusal';
import { threadIdOf, threads } from './thread';

/** Puts a message from anyone at the end of the account's thread. */
export function* appended(message: DraftOf<'messages'>, { account, now }: EditContext): Lookup<Change[]> {
  if (!message.body && !message.handTo) throw fieldRefusal('body', 'Write a message');
  const id = threadIdOf(account.id);
  const thread = (yield* findById('threads', id)) ?? threads.record.parse({ id });
  const position = thread.messageCount + 1;
  const escalated = message.handTo ? message.handTo === 'person' : thread.escalated;
  // A host's message preserves `waitingSince`. Only the server sets it, because `now` can come from the phone's clock.
  const waitingSince = escalated && message.sender === 'host' ? thread.waitingSince : null;
  return [
    put('messages', { ...message, position, escalated, sentAt: now }),
    put('threads', { ...thread, hostEmail: account.email, messageCount: position, escalated, waitingSince }),
  ];
}

export const messageRule: Rule<'messages'> = { save: appended };

export const threadRule: Rule<'threads'> = {
  save(draft, { previous }) {
    // A phone that was offline must not make unread again what another has since read.
    const readUpTo = Math.max(previous?.readUpTo ?? 0, Math.min(draft.readUpTo, draft.messageCount));
    return [put('threads', { ...draft, readUpTo })];
  },
};
