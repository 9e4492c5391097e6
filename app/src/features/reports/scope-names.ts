import { calendarName } from '@fleet/core/reports/periods';
import type { Period } from '@fleet/core/time/days';
import { useFormat } from '../../ui/format';
import { useCarName } from '../vehicles/use-car-name';

/** `2026`, `Q1 2027`, `January 2027` or two dates. */
export function usePeriodName(period: Period): string {
  const format = useFormat();
  return calendarName(period) ?? format.period(period);
}

/** `All cars`, `White Corolla` or `3 cars`. */
export function useCarsName(vehicleIds: string[]): string {
  const firstName = useCarName(vehicleIds[0]);
  const count = useFormat().count(vehicleIds.length, 'car');
  if (vehicleIds.length === 0) return 'All cars';
  return vehicleIds.length === 1 && firstName ? firstName : count;
}
