import { holdsByCar, type Wanted } from '@fleet/core/availability/free-cars';
import { type Hold, openingOn, type Span } from '@fleet/core/availability/spans';
import { reasonNames } from '@fleet/core/blocks/block';
import type { Day } from '@fleet/core/time/days';
import { dayIn, dayOf, toInstant } from '@fleet/core/time/zones';
import type { Trip } from '@fleet/core/trips/trip';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useAccount, useRecords } from '../../data/hooks';
import { useFormat } from '../../ui/format';

export function useHoldsByCar({ pickupAt, returnAt, tripId }: Wanted): Map<string | null, Hold[]> {
  const trips = useRecords('trips');
  const blocks = useRecords('blocks');
  const { timezone } = useAccount();
  return useMemo(
    () => holdsByCar({ trips, blocks }, { pickupAt, returnAt, tripId }, timezone),
    [trips, blocks, pickupAt, returnAt, tripId, timezone],
  );
}

/** `Jonah D. has it Jan 5 – Jan 15`, `In the shop Jan 6` */
export function useHoldText(wanted?: Wanted): (hold: Hold) => string {
  const { timezone } = useAccount();
  const format = useFormat();
  const guests = useRecords('guests');

  /** When the clash is a matter of hours, the days alone would not explain it. */
  function hourOf({ pickupLocal, returnLocal }: Trip): string {
    if (!wanted) return '';
    if (dayOf(returnLocal) === dayIn(wanted.pickupAt, timezone)) return `, until ${format.time(returnLocal)}`;
    return dayOf(pickupLocal) === dayIn(wanted.returnAt, timezone) ? `, from ${format.time(pickupLocal)}` : '';
  }

  return ({ kind, record }) => {
    if (kind === 'block') {
      return `${reasonNames[record.reason]} ${format.period({ from: record.startDate, to: record.endDate })}`;
    }
    const guest = guests.get(record.guestId ?? '')?.name ?? record.guestName;
    const days = format.period({ from: dayOf(record.pickupLocal), to: dayOf(record.returnLocal) });
    return `${guest ?? `A ${record.platformName ?? 'private'} guest`} has it ${days}${hourOf(record)}`;
  };
}

export function useOpenHold(): (hold: Hold) => void {
  const { navigate } = useNavigation();
  return useCallback(
    ({ kind, record: { id } }) => (kind === 'trip' ? navigate('Trip', { id }) : navigate('BlockForm', { id })),
    [navigate],
  );
}

export function usualTimesFrom(day: Day, zone: string, spans?: readonly Span[]): Omit<Wanted, 'tripId'> {
  const { pickup, back } = openingOn(day, spans);
  return { pickupAt: toInstant(pickup, zone), returnAt: toInstant(back, zone) };
}
