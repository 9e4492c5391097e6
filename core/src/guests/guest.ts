import type { z } from 'zod';
import { contactFields } from '../contacts/contact';
import { defineKind } from '../records/define-kind';
import * as field from '../records/fields';

export const guests = defineKind({
  noun: 'guest',
  path: '/guests',
  fields: contactFields,
  managed: { platformRef: field.optionalText },
  derived: {},
});

export type Guest = z.output<typeof guests.record>;
