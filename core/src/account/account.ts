import { z } from 'zod';
import { defineKind } from '../records/define-kind';
import * as field from '../records/fields';
import { isTimeZone } from '../time/zones';

export const currencyCode = z
  .string()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Use a three-letter code, such as USD');

export const accounts = defineKind({
  noun: 'account',
  path: '/account',
  fields: {
    timezone: field.name.refine(isTimeZone, 'Use a time zone name, such as America/Phoenix'),
    distanceUnit: z.enum(['km', 'mi'], { error: 'Use km or mi' }),
  },
  managed: {
    email: field.email,
    currency: currencyCode,
    forwardingAddress: z.string(),
    createdAt: field.instant,
  },
  derived: {},
});

export type Account = z.output<typeof accounts.record>;
export type DistanceUnit = Account['distanceUnit'];

export function usualDistanceUnit(currency: string): DistanceUnit {
  return currency === 'USD' || currency === 'GBP' ? 'mi' : 'km';
}
