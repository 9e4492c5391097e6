import { memoized } from '@fleet/core/collections';
import type { Dealings } from '@fleet/core/partners/dealings';
import { draftStatement, nextMonthOf } from '@fleet/core/partners/draft-statement';
import { useEffect } from 'react';
import { useToday } from '../../data/hooks';
import { whenIdle } from '../../shell/when-idle';

export const getDraftStatement = memoized(draftStatement);

/** A draft recomputes every month of every share, so the next one is cached while the app is idle. */
export function usePrefetchDraft(dealings: Dealings | undefined): void {
  const today = useToday();
  useEffect(() => {
    const month = dealings && nextMonthOf(dealings);
    if (!month) return;
    return whenIdle([() => getDraftStatement(dealings, month, today)]);
  }, [dealings, today]);
}
