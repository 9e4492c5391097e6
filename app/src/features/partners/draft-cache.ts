import { memoized } from '@fleet/core/collections';
import type { Dealings } from '@fleet/core/partners/dealings';
import { draftStatement, nextMonthOf } from '@fleet/core/partners/draft-statement';
import { useEffect } from 'react';
import { useToday } from '../../data/hooks';
import { whenIdle } from '../../shell/when-idle';

export const getDraftStatement = memoized(draftStatement);

/** Caches the next draft statement for `dealings` while the app is idle, because a draft recomputes every month. */
export function usePrefetchDraft(dealings: Dealings | undefined): void {
  const today = useToday();
  useEffect(() => {
    const month = dealings && nextMonthOf(dealings);
    if (!month) return;
    return whenIdle([() => getDraftStatement(dealings, month, today)]);
  }, [dealings, today]);
}
