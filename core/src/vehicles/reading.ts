import type { z } from 'zod';
import { defineKind } from '../records/define-kind';
import * as field from '../records/fields';

/** A mileage that the host typed. Trips and maintenance records hold their own. */
export const readings = defineKind({
  noun: 'mileage reading',
  path: '/readings',
  fields: {},
  managed: {},
  derived: { vehicleId: field.id, date: field.day, mileage: field.distance },
});

export type Reading = z.output<typeof readings.record>;
