import { groupBy } from '@fleet/core/collections';
import type { Problem } from '@fleet/core/imports/upload';
import { quoted } from '../uploads/cells';

/** A `regular` trip is paid once it has ended. An `unknown` one stays pending, and gets a remark. */
type TripStatus = 'regular' | 'unpaid' | 'cancelled' | 'unknown';

const CANCELLED = /cancel|annul|storn|declined|rejected|expired/i;
const UNPAID =
  /\b(unpaid|not|nicht|partly|partial(ly)?|pending|outstanding|overdue|awaiting)\b|^(due|open|no|n|false|nein|offen|✗)$/i;
/** Qualifies a leading “paid”, so that the amount received is unknown. */
const QUALIFIER = /deposit|\b(half|part)\b|refund|disput|charge.?back|[%?]/i;
/** Phrases that contain a qualifier or an unknown word, but leave no doubt about the rent. */
const REGULAR_PHRASES = /deposit (returned|refunded|released)|(early|late) return|returned (early|late)|\b100 ?%/gi;
const REGULAR_WORDS = new Set(
  [
    'paid prepaid settled received payment fully full by cash card transfer venmo zelle paypal yes y x true ✓ ✔ ✔️ ✅',
    'trip booked reserved confirmed accepted approved upcoming active started ongoing in progress rented picked up extended',
    'checked out complete completed ended finished returned closed done ok fulfilled finalized finalised past',
    'ja bezahlt gebucht bestätigt abgeschlossen beendet erledigt zurückgegeben',
  ].flatMap((words) => words.split(' ')),
);

export function parseTripStatus(status: string): TripStatus {
  if (CANCELLED.test(status)) return 'cancelled';
  if (UNPAID.test(status)) return 'unpaid';
  const remainder = status.replace(REGULAR_PHRASES, '');
  if (QUALIFIER.test(remainder)) return 'unknown';
  const words = remainder.toLowerCase().match(/[^\s_.,()/-]+/g) ?? [];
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
