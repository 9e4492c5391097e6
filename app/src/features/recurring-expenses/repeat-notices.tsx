import { isPastEnd, type Series } from '@fleet/core/recurring-expenses/recurring-expense';
import { timesDue } from '@fleet/core/recurring-expenses/repeating';
import type { Day } from '@fleet/core/time/days';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactNode, useMemo } from 'react';
import { useRecords, useToday } from '../../data/hooks';
import { endSentence, useFormat } from '../../ui/format';
import { Notice } from '../../ui/notice';

/** Says what a new schedule adds at once, since one that starts in the past catches up. */
export function StartNotice({ schedule }: { schedule: Pick<Series, 'startDate' | 'every' | 'until'> }): ReactNode {
  const format = useFormat();
  const { count, nextDate } = timesDue(schedule, useToday());
  if (count < 2 && !nextDate) return null;
  return (
    <Notice tone="accent" icon={Repeat}>
      {count > 1 && `That makes ${format.count(count, 'expense')} so far. `}
      {nextDate && endSentence(`The ${count > 0 ? 'next' : 'first'} is added on ${format.day(nextDate)}`)}
    </Notice>
  );
}

/** Warns of the expenses that an end in the past takes away. */
export function EndNotice({ series, until }: { series: Series; until: Day | null }): ReactNode {
  const format = useFormat();
  const expenses = useRecords('expenses');
  const lost = useMemo(
    () => expenses.values().filter((each) => each.recurringId === series.id && isPastEnd({ ...series, until }, each)),
    [expenses, series, until],
  );
  if (lost.length === 0) return null;
  return <Notice tone="warning">Ending it then deletes {format.count(lost.length, 'later expense')}.</Notice>;
}
