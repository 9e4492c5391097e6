import type { z } from 'zod';
import * as field from '../records/fields';

/** What guests and partners have in common. */
export const contactFields = {
  name: field.name,
  phone: field.optionalText,
  email: field.optionalEmail,
  notes: field.note,
};

export type Contact = z.output<z.ZodObject<typeof contactFields>> & { id: string };

/** The addresses that a phone opens to reach someone. Each is absent when there is no way to. */
export function linksTo({ phone, email }: Pick<Contact, 'phone' | 'email'>): {
  call?: string;
  text?: string;
  mail?: string;
} {
  // The first number only, without an extension or the "(0)" that callers from abroad leave out.
  const written = phone?.match(/\+?\d[\d\s().\u2010-\u2015-]*(\/\s*\d[\d\s-]*)?\d/)?.[0] ?? '';
  const [first = ''] = written.split('/');
  const slashSplitsTwoNumbers = first.replace(/\D/g, '').length >= 7;
  const number = (slashSplitsTwoNumbers ? first : written).replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^+\d]/g, '');
  return {
    ...(number && { call: `tel:${number}`, text: `sms:${number}` }),
    ...(email && { mail: `mailto:${encodeURIComponent(email).replace('%40', '@')}` }),
  };
}
