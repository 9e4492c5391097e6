import { z } from 'zod';
import type { Spread } from '../money/spread';
import { defineKind } from '../records/define-kind';
import * as field from '../records/fields';
import { daysBetween } from '../time/days';

export const categoryNames = {
  fuel: 'Fuel',
  cleaning: 'Cleaning',
  insurance: 'Insurance',
  loan: 'Loan',
  repair: 'Repair',
  maintenance: 'Maintenance',
  registration: 'Registration',
  tolls: 'Tolls',
  fees: 'Fees',
  other: 'Other',
} as const;
export type Category = keyof typeof categoryNames;
export const categories = Object.keys(categoryNames) as Category[];

/** For a record that adds expenses: whether each takes the place of the same charge from a statement. */
export const replacesImported = z.boolean().default(true);

export const expenses = defineKind({
  noun: 'expense',
  path: '/expenses',
  fields: {
    /** Null for a fleet-wide expense. */
    vehicleId: field.optionalId,
    category: z.enum(categories),
    amount: field.amount,
    startDate: field.day,
    endDate: field.optionalDay,
    note: field.note,
    /** The part of a loan payment that is interest, where that is known. */
    interest: field.optionalAmount,
  },
  managed: {
    maintenanceId: field.optionalId,
    recurringId: field.optionalId,
    loanId: field.optionalId,
    /** Its number within that recurring expense or loan, from 1. */
    occurrence: z.int().nullable().default(null),
    /** Identifies the statement row that it came from, so that no row is added twice. */
    statementKey: field.optionalText,
    /** When the car passed a toll, which places it in a trip. */
    tollAt: field.localTime.nullable().default(null),
  },
  derived: { endDate: field.day },
});

export type Expense = z.output<typeof expenses.record>;
type ExpenseMoney = Pick<Expense, 'amount' | 'startDate' | 'endDate'>;

export function expenseSpread({ startDate, endDate, amount }: ExpenseMoney): Spread {
  return { firstDay: startDate, days: daysBetween(startDate, endDate) + 1, amount };
}
