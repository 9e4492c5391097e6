import { z } from 'zod';
import { defineKind } from '../records/define-kind';
import * as field from '../records/fields';

const MONTHS = 'Enter 1 to 120 months';

/** Something that a host wants to be reminded of: by distance, by time, or by whichever comes first. */
export const ownReminders = defineKind({
  noun: 'reminder',
  path: '/own-reminders',
  fields: {
    vehicleId: field.id,
    title: field.name,
    everyDistance: field.distance.min(1, 'Enter more than zero').nullable().default(null),
    everyMonths: z.int({ error: MONTHS }).min(1, MONTHS).max(120, MONTHS).nullable().default(null),
    /** These two hold until the work is first logged. Left out, each is one interval from now. */
    dueMileage: field.optionalDistance,
    dueDate: field.optionalDay,
  },
  managed: { renewedFrom: field.optionalDay },
  derived: {},
});

export type OwnReminder = z.output<typeof ownReminders.record>;
