import type { Edit } from '@fleet/core/edits/edit';
import type { Books } from '@fleet/core/records/books';
import { type Kind, kinds } from '@fleet/core/records/kinds';
import { references } from '@fleet/core/records/references';
import { toLocal } from '@fleet/core/time/zones';
import type { z } from 'zod';
import type { Format } from '../../ui/format';

export interface EditWords {
  title: string;
  /** Which record it is about, if that is on the phone. */
  subject: string | undefined;
  details: { label: string; value: string }[];
}

const verbs = { create: 'New', update: 'Edit', delete: 'Delete' };

/** `grossAmount` and `in_maintenance` become `Gross amount` and `In maintenance`. */
function spelledOut(name: string): string {
  const words = name.replace(/[A-Z]/g, ' $&').replaceAll('_', ' ').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** The edit's fields as code holds them, with amounts in cents. */
export function decodedFields({ kind, fields }: Edit): Record<string, unknown> {
  const schema: z.ZodType<Record<string, unknown>> = kinds[kind].update;
  return schema.safeParse(fields).data ?? {};
}

/** Any kind's edit in a host's words, so that a refused one can be recognised, and typed again if need be. */
export function describeEdit(edit: Edit, books: Books, zone: string, format: Format): EditWords {
  function nameOf(kind: Kind, id: unknown): string | undefined {
    const record = books[kind].get(String(id));
    if (!record) return undefined;
    if ('name' in record) return record.name;
    if ('title' in record) return record.title;
    return 'vehicleId' in record ? nameOf('vehicles', record.vehicleId) : undefined;
  }

  function inWords(value: unknown, written: unknown): string {
    if (value === null || value === '') return 'None';
    if (typeof value === 'boolean') return value ? 'Yes' : 'No';
    if (typeof value === 'number') return typeof written === 'string' ? format.money(value) : String(value);
    const text = String(value);
    if (/^\d{4}-\d\d-\d\dT[\d:.]+Z$/.test(text) && Date.parse(text)) return format.dayAndTime(toLocal(text, zone));
    if (/^\d{4}-\d\d-\d\d$/.test(text) && Date.parse(text)) return format.day(text);
    return /^[a-z_]+$/.test(text) ? spelledOut(text) : text;
  }

  const stated = Object.entries(decodedFields(edit)).filter(([, value]) =>
    value ? typeof value !== 'object' : edit.action === 'update',
  );
  const details = stated.map(([field, value]) => {
    const target = references.find((each) => each.from === edit.kind && each.field === field)?.to;
    const label = spelledOut(target ? kinds[target].noun : field.replace(/At$/, ''));
    if (target && value) return { label, value: nameOf(target, value) ?? '–' };
    return { label, value: inWords(value, edit.fields?.[field]) };
  });
  return {
    title: `${verbs[edit.action]} ${kinds[edit.kind].noun}`,
    subject: edit.action === 'create' ? undefined : nameOf(edit.kind, edit.id),
    details,
  };
}
