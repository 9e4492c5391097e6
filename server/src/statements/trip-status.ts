import { groupBy } from '@fleet/core/collections';
import type { Problem } from '@fleet/core/imports/upload';
import { quoted } from '../uploads/cells';

/** A `regular` trip is paid once it has ended. So is an `unknown` one, which also gets a remark. */
type TripStatus = 'regular' | 'unpaid' | 'cancelled' | 'unknown';

const CANCELLED = /cancel|annul|storn|declined|rejected|expired/i;
const UNPAID =
  /\b(unpaid|not|nicht|partly|partial(ly)?|pending|outstanding|overdue|awaiting)\b|^(due|open|no|n|false|nein|offen|✗)$/i;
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
  const words = status.toLowerCase().match(/[^\s_.,()/-]+/g) ?? [];
  return words[0] === 'paid' || words.every((word) => REGULAR_WORDS.has(word)) ? 'regular' : 'unknown';
}

/** Returns one remark for each distinct unknown status in `lines`, at its first row. */
export function listUnknownStatuses(lines: { row: number; status: string }[]): Problem[] {
  return [...groupBy(lines, ({ status }) => status)].flatMap(([status, [firstLine]]) => {
    if (!firstLine || parseTripStatus(status) !== 'unknown') return [];
    const message = `Status ${quoted(status)} is not understood, so past trips with it count as paid. If they are not, write Unpaid or Cancelled in the file first.`;
    return { row: firstLine.row, message, unreadable: false };
  });
}
