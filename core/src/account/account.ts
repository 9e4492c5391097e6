import { z } from 'zod';
import { defineKind } from '../records/define-kind';
import * as field from '../records/fields';
import { isTimeZone } from '../time/zones';

const currencyCode = z
  .string()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Use a three-letter code, such as USD');

const LEAD_DAYS = 'Enter 7 to 90 days';
const leadDays = z.int({ error: LEAD_DAYS }).min(7, LEAD_DAYS).max(90, LEAD_DAYS).default(30);
const LEAD_DISTANCE = 'Enter 100 to 5,000';

export const accounts = defineKind({
  noun: 'account',
  path: '/account',
  fields: {
    timezone: field.name.refine(isTimeZone, 'Use a time zone name, such as America/Phoenix'),
    distanceUnit: z.enum(['km', 'mi'], { error: 'Use km or mi' }),
    registrationLeadDays: leadDays,
    ownReminderLeadDays: leadDays,
    /** How near its mileage an oil change, or a host's own reminder, becomes due. */
    leadDistance: z.int({ error: LEAD_DISTANCE }).min(100, LEAD_DISTANCE).max(5000, LEAD_DISTANCE).default(800),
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
