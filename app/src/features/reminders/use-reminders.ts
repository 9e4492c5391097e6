import type { Account } from '@fleet/core/account/account';
import { memoized } from '@fleet/core/collections';
import type { Books } from '@fleet/core/records/books';
import { RecordMap } from '@fleet/core/records/record-map';
import { type Forecast, forecastOf } from '@fleet/core/reminders/forecast';
import { needsAction, type Reminder, remindersOf } from '@fleet/core/reminders/reminders';
import type { Day } from '@fleet/core/time/days';
import { toLocal } from '@fleet/core/time/zones';
import type { Vehicle } from '@fleet/core/vehicles/vehicle';
import { useCallback, useMemo } from 'react';
import { useAccount, useNow, useRecords, useToday } from '../../data/hooks';
import { useMileageBooks } from '../mileage/use-mileage-books';

const sharedReminders = memoized(
  (
    vehicles: Books['vehicles'],
    maintenance: Books['maintenance'],
    ownReminders: Books['ownReminders'],
    account: Account,
    today: Day,
  ) => remindersOf({ vehicles, maintenance, ownReminders }, account, today),
);

/** One car's reminders, or the whole fleet's. */
export function useReminders(car?: Vehicle): Reminder[] {
  const fleet = useRecords('vehicles');
  const vehicles = useMemo(() => car && RecordMap.from([car]), [car]) ?? fleet;
  return sharedReminders(vehicles, useRecords('maintenance'), useRecords('ownReminders'), useAccount(), useToday());
}

export function useForecaster(): (reminder: Reminder) => Forecast | undefined {
  const books = useMileageBooks();
  const now = toLocal(useNow(), useAccount().timezone);
  return useCallback((reminder) => forecastOf(reminder, books, now), [books, now]);
}

/** Whether a reminder needs the host now, or will while a guest has the car. */
export function useIsPressing(): (reminder: Reminder) => boolean {
  const forecast = useForecaster();
  return useCallback((reminder) => needsAction(reminder) || Boolean(forecast(reminder)?.trip), [forecast]);
}
