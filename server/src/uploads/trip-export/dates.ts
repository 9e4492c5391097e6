import type { EditContext } from '@fleet/core/edits/edit';
import type { UploadOptions } from '@fleet/core/imports/upload';
import { addDays, type Day } from '@fleet/core/time/days';
import { dayIn, type Instant, toInstant } from '@fleet/core/time/zones';
import type { Scope } from '../../db/scope';
import { readWrittenTime } from '../written-time';

/** When the platform wrote an export, and before which day its trips are paid. One that comes again keeps both. */
export async function datesOf(
  scope: Scope & EditContext,
  digest: string,
  options: UploadOptions,
): Promise<{ occurredAt: Instant; paidBefore: Day }> {
  const earlier = await scope.tx
    .selectFrom('uploads')
    .select(['occurredAt', 'paidBefore'])
    .where('accountId', '=', scope.accountId)
    .where('digest', '=', digest)
    .executeTakeFirst();
  const occurredAt = earlier?.occurredAt ?? whenWritten(scope, options.name);
  const dayBefore = addDays(dayIn(occurredAt, scope.account.timezone), -1);
  return { occurredAt, paidBefore: options.paidBefore ?? earlier?.paidBefore ?? dayBefore };
}

/** Now, or the end of the day in the file's name if that is earlier. */
function whenWritten({ account, now }: EditContext, fileName = ''): Instant {
  const named = readWrittenTime(/(?<!\d)(\d{8}|\d{4}-\d\d-\d\d)(?!\d)/.exec(fileName)?.[0] ?? '', 'month-first');
  const endOfDay = named && toInstant(named.replace('00:00', '23:59'), account.timezone).replace('00.000', '59.999');
  return endOfDay && endOfDay < now ? endOfDay : now;
}
