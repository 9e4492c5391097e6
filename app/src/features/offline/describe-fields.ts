import { reasonNames } from '@fleet/core/blocks/block';
import type { Edit } from '@fleet/core/edits/edit';
import { percentText } from '@fleet/core/partners/share';
import { toLocal } from '@fleet/core/time/zones';
import { listed } from '@fleet/core/wording';
import type { Format } from '../../ui/format';

/** The forms' labels, by `field` or `kind.field`, where they differ from the field's name. */
const FIELD_LABELS: Record<string, string> = {
  basis: 'Share of',
  body: 'Message',
  categories: 'Expenses counted',
  dueMileage: 'Next due at',
  endDate: 'Last day',
  every: 'Repeat',
  everyDistance: 'Distance between',
  everyMonths: 'Months between',
  lastOilChangeMileage: 'Last oil change at',
  leadDistance: 'Notice for oil and other services',
  'loans.startDate': 'First payment',
  'loans.until': 'Paid off early',
  months: 'Term in months',
  oilInterval: 'Change oil every',
  ownReminderId: 'Finishes your reminder',
  ownReminderLeadDays: 'Days’ notice for your own dates',
  payoutState: 'Payout',
  percent: 'Percentage',
  platformFee: 'Fee',
  platformVehicleRef: 'Platform’s number for the car',
  principal: 'Amount borrowed',
  rate: 'Interest rate',
  registrationLeadDays: 'Days’ notice for registration',
  spread: 'Split by day',
  startDate: 'First day',
  timezone: 'Time zone',
  until: 'Ends',
  vehicleId: 'Car',
  vin: 'VIN',
};

const ENUM_FIELDS = ['basis', 'category', 'payoutState', 'role', 'status', 'type'];
const DISTANCE_FIELD_PATTERN = /(mileage|distance|oilInterval)$/i;

/** The forms' labels for enum values, by field, where they differ from the value. */
const VALUE_LABELS: Record<string, Record<string, string>> = {
  distanceUnit: { km: 'Kilometres', mi: 'Miles' },
  every: { week: 'Every week', month: 'Every month', year: 'Every year' },
  reason: reasonNames,
  status: { inactive: 'Archived' },
};

/** `grossAmount` and `in_maintenance` become `Gross amount` and `In maintenance`. */
function toSentenceCase(name: string): string {
  const words = name.replace(/[A-Z]/g, ' $&').replaceAll('_', ' ').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function getFieldLabel({ kind }: Edit, field: string): string {
  return FIELD_LABELS[`${kind}.${field}`] ?? FIELD_LABELS[field] ?? toSentenceCase(field.replace(/(At|Id)$/, ''));
}

/** `value` is the decoded value of `field` in `edit`. */
export function formatFieldValue(edit: Edit, field: string, value: unknown, zone: string, format: Format): string {
  const isExpense = edit.kind === 'expenses' || edit.kind === 'recurringExpenses';
  if (value === null || value === '') return isExpense && field === 'vehicleId' ? 'Fleet-wide' : 'None';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (Array.isArray(value)) return listed(value.map(toSentenceCase)) || 'None';
  if (typeof value === 'number') {
    if (field === 'percent') return percentText(value);
    if (DISTANCE_FIELD_PATTERN.test(field)) return format.distance(value);
    // An amount is encoded as decimal text.
    return typeof edit.fields?.[field] === 'string' ? format.money(value) : String(value);
  }
  const text = String(value);
  if (field === 'rate') return `${text}%`;
  if (field === 'month') return format.month(text);
  if (/^\d{4}-\d\d-\d\dT[\d:.]+Z$/.test(text) && Date.parse(text)) return format.dayAndTime(toLocal(text, zone));
  if (/^\d{4}-\d\d-\d\d$/.test(text) && Date.parse(text)) return format.day(text);
  return VALUE_LABELS[field]?.[text] ?? (ENUM_FIELDS.includes(field) ? toSentenceCase(text) : text);
}
