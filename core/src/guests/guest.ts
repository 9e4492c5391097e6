import type { z } from 'zod';
import { defineKind } from '../records/define-kind';
import * as field from '../records/fields';

export const guests = defineKind({
  noun: 'guest',
  path: '/guests',
  fields: { name: field.name, phone: field.optionalText, email: field.optionalEmail, notes: field.note },
  managed: { platformRef: field.optionalText },
  derived: {},
});

export type Guest = z.output<typeof guests.record>;
