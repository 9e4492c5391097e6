import { groupBy } from '@fleet/core/collections';
import type { Problem } from '@fleet/core/imports/upload';
import { quoted } from '../uploads/cells';

/** A `regular` trip is paid once it has ended. An `unknown` one stays pending, and gets a remark. */
type TripStatus = 'regular' | 'unpaid' | 'cancelled' | 'unknown';

const CANCELLED = /cancel|annul|storn|declined|rejected|expired/i;
const UNPAID =
  /\b(unpaid|not|nicht|partly|partial(ly)?|pending|outstanding|overdue|awaiting)\b|^(due|open|no|n|false|nein|offen|✗)$/i;
/** Qualifies a leading “paid”, so that the amount received is unknown. */
const QUALIFIER = /deposit|half|part\b|refund|disput|charge.?back|[%?]/i;
const REGULAR_WORDS = new Set(
  [
    'paid prepaid settled received payment fully full by cash card transfer yes y true ja bezahlt ✓ ✔',
    'trip booked reserved confirmed accepted approved upcoming active started ongoing in progress',
    'checked out complete completed ended finished returned closed done ok',
  ].flatMap((words) => words.split(' ')),
);

export function parseTripStatus(status: string): TripStatus {
  if (CANCELLED.test(status)) return 'cancelled';
  if (UNPAID.test(status)) return 'unpaid';
  if (QUALIFIER.test(status)) return 'unknown';
  if (/^returned (early|late)$/i.test(status)) return 'regular';
  const words = status.toLowerCase().match(/[^\s_.,()/-]+/g) ?? [];
  return words[0] === 'paid' || words.every((word) => REGULAR_WORDS.has(word)) ? 'regular' : 'unknown';
}

/** Returns one remark for each distinct unknown status in `lines`, at its first row. */
export function listUnknownStatuses(lines: { row: number; status: string }[]): Problem[] {
  return [...groupBy(lines, ({ status }) => status)].flatMap(([status, [firstLine]]) => {
    if (!firstLine || parseTripStatus(status) !== 'unknown') return [];
    const message = `Status ${quoted(status)} is not understood, so trips with it count as pending. Write Paid or Cancelled in the file first, or mark them paid later.`;
    return { row: firstLine.row, message, unreadable: false };
  });
}
