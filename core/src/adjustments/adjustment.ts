import { z } from 'zod';
import type { Spread } from '../money/spread';
import { defineKind } from '../records/define-kind';
import * as field from '../records/fields';

/** Income that is not rent by the night: pay for a late cancellation, a damage payment, a platform's fine. */
export const adjustments = defineKind({
  noun: 'adjustment',
  path: '/adjustments',
  fields: {
    vehicleId: field.optionalId,
    tripId: field.optionalId,
    date: field.day,
    amount: field.signedAmount,
    note: field.note,
    /** It is a reimbursement, and lowers what is left to claim on its trip. */
    repaysTolls: z.boolean().default(false),
  },
  managed: { imported: z.boolean().default(false) },
  derived: {},
});

export type Adjustment = z.output<typeof adjustments.record>;

export const adjustmentName = ({ repaysTolls }: Pick<Adjustment, 'repaysTolls'>): string =>
  repaysTolls ? 'Toll repayment' : 'Adjustment';

export function adjustmentSpread({ date, amount }: Pick<Adjustment, 'date' | 'amount'>): Spread {
  return { firstDay: date, days: 1, amount };
}
