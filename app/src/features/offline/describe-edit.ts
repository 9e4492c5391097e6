import type { Edit } from '@fleet/core/edits/edit';
import { categoryNames } from '@fleet/core/expenses/expense';
import { getReviewSource } from '@fleet/core/mail/review-item';
import { maintenanceTypeNames } from '@fleet/core/maintenance/maintenance';
import type { Books } from '@fleet/core/records/books';
import { type Kind, kinds } from '@fleet/core/records/kinds';
import { references } from '@fleet/core/records/references';
import type { z } from 'zod';
import { dotted, type Format } from '../../ui/format';
import { formatFieldValue, getFieldLabel } from './describe-fields';

export interface EditWords {
  title: string;
  /** Which record it is about, if that is on the phone. */
  subject: string | undefined;
  details: { label: string; value: string }[];
}

const VERBS = { create: 'New', update: 'Edit', delete: 'Delete' };
const NOUNS: Partial<Record<Kind, string>> = { accounts: 'settings', blocks: 'blocked days' };

/** Fields that the title already states, or that the host never enters. */
const HIDDEN_FIELDS = [
  'dismissed',
  'done',
  'firstExpenseId',
  'fromOccurrence',
  'handTo',
  'linkOpened',
  'previousMileage',
  'readUpTo',
  'replacesImported',
];

/** The edit's fields as code holds them, with amounts in cents. */
export function decodedFields({ kind, fields }: Edit): Record<string, unknown> {
  const schema: z.ZodType<Record<string, unknown>> = kinds[kind].update;
  return schema.safeParse(fields).data ?? {};
}

/** The title of an update that the host makes with a button instead of a form. */
function getUpdateTitle({ kind, fields = {} }: Edit, noun: string): string | undefined {
  if (kind === 'mailboxes') return 'Open Gmail’s forwarding confirmation';
  if (kind === 'threads') return 'Mark messages read';
  if (kind === 'reviewItems' && fields.tripId) return `Make a trip from ${noun}`;
  if ('dismissed' in fields) return fields.dismissed ? `Dismiss ${noun}` : `Put ${noun} back under Needs review`;
  if ('cancelledAt' in fields) return fields.cancelledAt ? 'Cancel trip' : 'Restore trip';
  if ('payoutState' in fields) return fields.payoutState === 'paid' ? 'Mark trip paid' : 'Mark trip unpaid';
  if ('done' in fields) return fields.done ? 'Mark task done' : 'Mark task not done';
  return fields.status === 'inactive' ? 'Archive car' : undefined;
}

function getTitle(edit: Edit, books: Books): string {
  const { action, kind, id, fields } = edit;
  if (fields?.handTo) return fields.handTo === 'person' ? 'Talk to a person' : 'Back to the assistant';
  const reviewItem = kind === 'reviewItems' && books.reviewItems.get(id);
  const noun = reviewItem ? getReviewSource(reviewItem) : (NOUNS[kind] ?? kinds[kind].noun);
  return (action === 'update' && getUpdateTitle(edit, noun)) || `${VERBS[action]} ${noun}`;
}

/**
 * Any kind's edit in a host's words, so that a refused one can be recognised, and typed again if need be.
 * `copy` names the records that unsent deletions have removed from `books`.
 */
export function describeEdit(edit: Edit, books: Books, copy: Books, zone: string, format: Format): EditWords {
  function getRecordName(kind: Kind, id: unknown): string | undefined {
    const source = books[kind].has(String(id)) ? books : copy;
    const record = source[kind].get(String(id));
    if (!record) return undefined;
    if ('name' in record) return record.name;
    if ('subject' in record) return record.subject;
    if ('expenseId' in record)
      return getRecordName('expenses', record.expenseId) ?? getRecordName('maintenance', record.maintenanceId);
    const maintenanceType = kind === 'maintenance' && source.maintenance.get(record.id)?.type;
    return dotted(
      'title' in record && record.title,
      'category' in record && categoryNames[record.category],
      maintenanceType && maintenanceTypeNames[maintenanceType],
      'partnerId' in record && getRecordName('partners', record.partnerId),
      'vehicleId' in record && getRecordName('vehicles', record.vehicleId),
      'pickupLocal' in record && format.day(record.pickupLocal),
      'startDate' in record && format.day(record.startDate),
      'date' in record && format.day(record.date),
      'month' in record && format.month(record.month),
    );
  }

  const details = Object.entries(decodedFields(edit))
    .filter(([field, value]) => !HIDDEN_FIELDS.includes(field) && (value || edit.action === 'update'))
    .map(([field, value]) => {
      const target = references.find((each) => each.from === edit.kind && each.field === field)?.to;
      const label = getFieldLabel(edit, field);
      if (target && value) return { label, value: getRecordName(target, value) ?? '–' };
      return { label, value: formatFieldValue(edit, field, value, zone, format) };
    });
  return {
    title: getTitle(edit, books),
    subject: edit.action === 'create' ? undefined : getRecordName(edit.kind, edit.id),
    details,
  };
}
