import type { EditContext } from '@fleet/core/edits/edit';
import { type Instant, toInstant } from '@fleet/core/time/zones';
import type { Scope } from '../db/scope';
import { readWrittenTime } from './written-time';

/**
 * When the platform wrote a file: now, or the end of the day in its name if that is earlier.
 * A file that was uploaded before keeps its first time.
 */
export async function whenWritten(
  { tx, accountId, account, now }: Scope & EditContext,
  digest: string,
  fileName = '',
): Promise<Instant> {
  const earlier = await tx
    .selectFrom('uploads')
    .select('occurredAt')
    .where('accountId', '=', accountId)
    .where('digest', '=', digest)
    .executeTakeFirst();
  if (earlier) return earlier.occurredAt;

  const named = readWrittenTime(/(?<!\d)(\d{8}|\d{4}-\d\d-\d\d)(?!\d)/.exec(fileName)?.[0] ?? '', 'month-first');
  const endOfDay = named && toInstant(named.replace('00:00', '23:59'), account.timezone).replace('00.000', '59.999');
  return endOfDay && endOfDay < now ? endOfDay : now;
}
