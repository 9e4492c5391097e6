import { z } from 'zod';
import { categories } from '../expenses/expense';
import { type Cents, DECIMAL, fromDecimal, toDecimal } from '../money/cents';
import { defineKind } from '../records/define-kind';
import * as field from '../records/fields';
import { ALL_TIME, type Period } from '../time/days';

/** 100%. Code holds a percentage in hundredths, as it does money. */
export const WHOLE = 100_00;

const PERCENT_FORM = 'Write the percentage as text with at most two decimals, such as "33.33"';
export const percent = z.codec(
  z.string({ error: PERCENT_FORM }).regex(DECIMAL, PERCENT_FORM),
  z.int({ error: 'Enter a percentage' }).min(1, 'Enter more than zero').max(WHOLE, 'Enter 100 at most'),
  { decode: fromDecimal, encode: toDecimal },
);

export const basis = z.enum(['income', 'profit']);

/** A partner's percentage of one car's income or profit. */
export const partnerShares = defineKind({
  noun: 'partner share',
  path: '/partner-shares',
  fields: {
    partnerId: field.id,
    vehicleId: field.id,
    percent,
    basis: basis.default('profit'),
    /** The expenses that come off the income, in a share of profit. */
    categories: z.array(z.enum(categories)).max(categories.length).default(categories),
    startDate: field.day,
    endDate: field.optionalDay,
  },
  managed: {},
  derived: {},
});

export type PartnerShare = z.output<typeof partnerShares.record>;

export function daysOf({ startDate, endDate }: PartnerShare): Period {
  return { from: startDate, to: endDate ?? ALL_TIME.to };
}

/** To the nearest coin. A half goes away from zero, so a loss is shared exactly as a gain is. */
export function percentOf(amount: Cents, hundredths: number, coin: Cents): Cents {
  const divisor = BigInt(WHOLE * coin);
  const coins = (BigInt(Math.abs(amount)) * BigInt(hundredths) + divisor / BigInt(2)) / divisor;
  return Math.sign(amount) * Number(coins) * coin || 0;
}

/** `33.5%` */
export const percentText = (hundredths: number): string => `${toDecimal(hundredths).replace(/\.?0{1,2}$/, '')}%`;

/** `30% of profit` */
export function termsOf(share: Pick<PartnerShare, 'percent' | 'basis'>): string {
  return `${percentText(share.percent)} of ${share.basis}`;
}
