import { z } from 'zod';
import { defineKind } from '../records/define-kind';
import * as field from '../records/fields';

export const reasonNames = { shop: 'In the shop', own_use: 'Own use', other: 'Unavailable' } as const;

/** Whole days on which a car cannot be rented. */
export const blocks = defineKind({
  noun: 'block',
  path: '/blocks',
  fields: {
    vehicleId: field.id,
    startDate: field.day,
    endDate: field.day,
    reason: z.enum(['shop', 'own_use', 'other']).default('shop'),
    note: field.note,
  },
  managed: {},
  derived: {},
});

export type Block = z.output<typeof blocks.record>;
