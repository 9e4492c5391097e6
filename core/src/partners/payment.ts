import type { z } from 'zod';
import { defineKind } from '../records/define-kind';
import * as field from '../records/fields';

/** Money handed to a partner. It settles their share, and is not an expense of any car. */
export const partnerPayments = defineKind({
  noun: 'payment',
  path: '/partner-payments',
  fields: {
    partnerId: field.id,
    date: field.day,
    amount: field.signedAmount.refine((cents) => cents > 0, 'Enter more than zero'),
    note: field.note,
  },
  managed: {},
  derived: {},
});

export type PartnerPayment = z.output<typeof partnerPayments.record>;
