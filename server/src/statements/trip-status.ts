import { groupBy } from '@fleet/core/collections';
import type { Problem } from '@fleet/core/imports/upload';
import { quoted } from '../uploads/cells';

/** A `regular` trip is paid once it has ended. An `unknown` one is imported as pending, with a remark. */
type TripStatus = 'regular' | 'unpaid' | 'cancelled' | 'unknown';

const CANCELLED = /cancel|annul|storn|declined|rejected|expired/i;
const UNPAID = /\b(unpaid|not paid|pending|outstanding|overdue|awaiting)\b|^(due|open|no|n|false|nein|offen)$/i;
const REGULAR_WORDS = new Set(
  [
    'paid prepaid settled received payment fully full by cash card transfer yes y true ja bezahlt',
    'trip booked reserved confirmed accepted approved upcoming active started ongoing in progress',
    'checked out complete completed ended finished returned closed done ok',
  ].flatMap((words) => words.split(' ')),
);

export function parseTripStatus(status: string): TripStatus {
  if (CANCELLED.test(status)) return 'cancelled';
  if (UNPAID.test(status)) return 'unpaid';
  // Every word must be known, since an unknown one may negate the others.
  const words = status.toLowerCase().match(/[^\s_.,()/-]+/g) ?? [];
  return words.every((word) => REGULAR_WORDS.has(word)) ? 'regular' : 'unknown';
}

/** Returns one remark for each distinct unknown status in `lines`, at its first row. */
export function listUnknownStatuses(lines: { row: number; status: string }[]): Problem[] {
  return [...groupBy(lines, ({ status }) => status)].flatMap(([status, [firstLine]]) => {
    if (!firstLine || parseTripStatus(status) !== 'unknown') return [];
    const message = `Status ${quoted(status)} is not understood, so trips with it count as pending. Write Paid, Unpaid or Cancelled in the file.`;
    return { row: firstLine.row, message, unreadable: false };
  });
}
