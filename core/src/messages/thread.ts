import { z } from 'zod';
import { defineKind } from '../records/define-kind';
import { derivedId } from '../records/derived-id';
import * as field from '../records/fields';
import type { Message } from './message';

/** Where an account's conversation stands. Its first message makes it, and each later one moves it on. */
export const threads = defineKind({
  noun: 'conversation',
  path: '/threads',
  fields: {
    /** The position of the last message that the host has seen. */
    readUpTo: z.int().min(0).default(0),
  },
  managed: {
    /** Repeated here, so that agents need no sight of the account itself. */
    hostEmail: z.string().default(''),
    messageCount: z.int().default(0),
    escalated: z.boolean().default(false),
    /** When the server received the oldest escalated message that no agent has answered. Orders the support queue. */
    waitingSince: field.optionalInstant,
  },
  derived: {},
});

export type Thread = z.output<typeof threads.record>;

export const threadIdOf = (accountId: string): string => derivedId(accountId, 'thread');

export function unreadCount(messages: Iterable<Message>, thread: Thread | undefined): number {
  return [...messages].filter(({ sender, position }) => sender !== 'host' && position > (thread?.readUpTo ?? 0)).length;
}
