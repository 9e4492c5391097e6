import { z } from 'zod';
import { defineKind } from '../records/define-kind';
import * as field from '../records/fields';

/** A route of the app, with the parameters that it takes. */
const link = z.object({ screen: z.string(), params: z.record(z.string(), z.unknown()).optional() });
export type Link = z.output<typeof link>;

export const messages = defineKind({
  noun: 'message',
  path: '/messages',
  fields: {
    body: field.note,
    /** Gives the thread to a person, or back to the assistant. Such a message needs no body. */
    handTo: z.enum(['person', 'assistant']).nullable().default(null),
  },
  managed: {
    sender: z.enum(['host', 'assistant', 'agent']).default('host'),
    agentName: field.optionalText,
    /** The title of the help article behind the assistant's answer. Null when it had none. */
    topic: field.optionalText,
    /** The titles of other articles that came close. */
    related: z.array(z.string()).default([]),
    link: link.nullable().default(null),
    /** It quotes the account's cars or money, so no agent may read it. */
    confidential: z.boolean().default(false),
  },
  derived: {
    /** Its place in the thread, from 1. */
    position: z.int(),
    sentAt: field.instant,
    /** Whether a person has the thread, once this message is in it. */
    escalated: z.boolean(),
  },
});

export type Message = z.output<typeof messages.record>;
