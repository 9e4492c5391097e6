import { z } from 'zod';
import { replacesImported } from '../expenses/expense';
import { defineKind } from '../records/define-kind';
import * as field from '../records/fields';

const RATE_FORM = 'Enter a percentage below 100, such as 6 or 5.875';
const TERM_RANGE = 'Enter 1 to 360 months';

/** What decides a loan's payments. */
export const loanTerms = z.object({
  principal: field.amount.refine((cents) => cents > 0, 'Enter more than zero'),
  /** Percent a year, as decimal text. */
  rate: z.string({ error: RATE_FORM }).regex(/^\d{1,2}(\.\d{1,3})?$/, RATE_FORM),
  months: z.int({ error: TERM_RANGE }).min(1, TERM_RANGE).max(360, TERM_RANGE),
  /** The day of the first payment. */
  startDate: field.day,
});
export type LoanTerms = z.output<typeof loanTerms>;

export const loans = defineKind({
  noun: 'loan',
  path: '/loans',
  fields: {
    vehicleId: field.id,
    ...loanTerms.shape,
    lender: field.optionalText,
    /** The day it was paid off early, or left the fleet with its car. */
    until: field.optionalDay,
    replacesImported,
  },
  managed: { nextOccurrence: z.int().default(1) },
  derived: { nextDate: field.optionalDay },
});

export type Loan = z.output<typeof loans.record>;
