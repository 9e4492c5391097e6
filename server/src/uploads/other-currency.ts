import type { Problem } from '@fleet/core/imports/upload';
import { FILE_SENDER, type ReviewItem } from '@fleet/core/mail/review-item';
import { derivedId } from '@fleet/core/records/derived-id';
import { NOTE_LIMIT } from '@fleet/core/records/fields';
import type { Instant } from '@fleet/core/time/zones';
import { storable } from '../db/storable';
import { tidy } from './cells';
import type { Table } from './table';

const lineOf = (cells: string[]): string => cells.join(', ');

/** The item under Needs review for a file's rows in another currency, if it has any. The same rows make the same. */
export async function reviewItemFor(
  table: Table,
  problems: Problem[],
  fileName: string | undefined,
  receivedAt: Instant,
): Promise<ReviewItem | undefined> {
  const foreign = problems.filter(({ otherCurrency }) => otherCurrency);
  const [first] = foreign;
  if (!first) return undefined;

  const numbers = new Set(foreign.map(({ row }) => row));
  let lines = lineOf(table.header);
  await table.eachRow(({ number, cells }) => {
    if (numbers.has(number) && lines.length < NOTE_LIMIT) lines += `\n${lineOf(cells)}`;
  });
  const text = storable(lines, NOTE_LIMIT);
  const counted = foreign.length === 1 ? 'One row was' : `${foreign.length.toLocaleString('en')} rows were`;
  return {
    id: derivedId('file', text),
    sender: FILE_SENDER,
    subject: tidy(fileName ?? '') ?? 'A file in another currency',
    text,
    reason: storable(`${counted} left out of the books. Row ${first.row}: ${first.message}`, NOTE_LIMIT),
    read: {},
    receivedAt,
    dismissed: false,
    tripId: null,
  };
}
