import { z } from 'zod';
import { defineKind } from '../records/define-kind';
import * as field from '../records/fields';

/** How an account's forwarding stands. There is one, with the account's id, once mail has come. */
export const mailboxes = defineKind({
  noun: 'mailbox',
  path: '/mailboxes',
  fields: { linkOpened: z.boolean().default(false) },
  managed: {},
  derived: {
    lastMailAt: field.instant,
    /** The link with which Gmail asks the host to confirm forwarding. */
    confirmationUrl: z.string().nullable(),
  },
});

export type Mailbox = z.output<typeof mailboxes.record>;
