import { z } from 'zod';
import { contactFields } from '../contacts/contact';
import { defineKind } from '../records/define-kind';

export const roleNames = {
  cleaner: 'Cleaner',
  mechanic: 'Mechanic',
  'co-host': 'Co-host',
  investor: 'Investor',
} as const;
export type Role = keyof typeof roleNames;

export const partners = defineKind({
  noun: 'partner',
  path: '/partners',
  fields: {
    ...contactFields,
    role: z.enum(Object.keys(roleNames) as Role[], { error: 'Choose cleaner, mechanic, co-host or investor' }),
  },
  managed: {},
  derived: {},
});

export type Partner = z.output<typeof partners.record>;

export const canHoldShares = ({ role }: Pick<Partner, 'role'>): boolean => role === 'co-host' || role === 'investor';
