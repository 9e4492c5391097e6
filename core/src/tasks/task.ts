import { z } from 'zod';
import { defineKind } from '../records/define-kind';
import * as field from '../records/fields';

export const tasks = defineKind({
  noun: 'task',
  path: '/tasks',
  fields: {
    title: field.name,
    vehicleId: field.optionalId,
    dueDate: field.optionalDay,
    done: z.boolean().default(false),
  },
  managed: {},
  derived: {},
});

export type Task = z.output<typeof tasks.record>;
