import { z } from 'zod';
import { sumOf } from '../collections';
import type { Cents } from '../money/cents';
import { defineKind } from '../records/define-kind';
import * as field from '../records/fields';
import { basis, percent } from './share';

const MONTH_FORM = 'Write a month from 1990 to 2100, such as "2027-01"';
const month = z.string({ error: MONTH_FORM }).refine((value) => field.day.safeParse(`${value}-01`).success, MONTH_FORM);

/** What one record adds to all that earlier statements said of it. Costs and payments are negative. */
const line = z.object({
  recordId: field.id,
  kind: z.enum(['trip', 'adjustment', 'cost', 'payment']),
  label: z.string(),
  from: z.iso.date(),
  to: z.iso.date(),
  /** Such as `17 of 21 nights`, if the month holds only part of the record. */
  part: z.string().optional(),
  amount: field.sum,
  /** What earlier statements said. */
  before: field.sum,
});

/** One share in one month. It corrects earlier statements when its month is before the statement's first. */
const section = z.object({
  shareId: field.id,
  month,
  car: z.string(),
  percent,
  basis,
  /** The terms on earlier statements, if they were different. */
  termsBefore: z.string().nullable(),
  lines: z.array(line),
  share: field.sum,
});

/** It copies every name and figure that it shows, so nothing that happens later can alter it. */
export const partnerStatements = defineKind({
  noun: 'statement',
  path: '/partner-statements',
  fields: { partnerId: field.id, month },
  managed: {},
  derived: {
    /** Earlier than `month` when the host skipped some. */
    firstMonth: month,
    partnerName: z.string(),
    issuedOn: z.iso.date(),
    broughtForward: field.sum,
    sections: z.array(section),
    payments: z.array(line),
    /** What the partner is owed. Below zero, later shares make it up first. */
    balance: field.sum,
  },
});

export type PartnerStatement = z.output<typeof partnerStatements.record>;
export type StatementContent = Omit<PartnerStatement, 'id' | 'issuedOn'>;
export type StatementSection = z.output<typeof section>;
export type StatementLine = z.output<typeof line>;

export const sumLines = (lines: StatementLine[]): Cents => sumOf(lines, ({ amount }) => amount);
export const sumSections = (sections: StatementSection[]): Cents => sumOf(sections, ({ share }) => share);

export function isCorrection(section: StatementSection, { firstMonth }: StatementContent): boolean {
  return section.month < firstMonth;
}
