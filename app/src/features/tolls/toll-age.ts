import { daysBetween } from '@fleet/core/time/days';
import type { Toll } from '@fleet/core/tolls/trip-tolls';
import { useToday } from '../../data/hooks';
import { useFormat } from '../../ui/format';

export function useTollAge(): (toll: Toll) => string {
  const format = useFormat();
  const today = useToday();
  return ({ at }) => (at < today ? `${format.count(daysBetween(at, today), 'day')} old` : 'Today');
}
