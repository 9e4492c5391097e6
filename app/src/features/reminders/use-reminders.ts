import { type Forecast, forecastOf } from '@fleet/core/reminders/forecast';
import { type Reminder, remindersOf } from '@fleet/core/reminders/reminders';
import { toLocal } from '@fleet/core/time/zones';
import type { Vehicle } from '@fleet/core/vehicles/vehicle';
import { useCallback, useMemo } from 'react';
import { useAccount, useNow, useRecords, useToday } from '../../data/hooks';
import { useMileageBooks } from '../mileage/use-mileage-books';

/** One car's reminders, or the whole fleet's. */
export function useReminders(car?: Vehicle): Reminder[] {
  const fleet = useRecords('vehicles');
  const maintenance = useRecords('maintenance');
  const ownReminders = useRecords('ownReminders');
  const account = useAccount();
  const today = useToday();
  const vehicles = useMemo(() => car && new Map([[car.id, car]]), [car]) ?? fleet;
  return useMemo(
    () => remindersOf({ vehicles, maintenance, ownReminders }, account, today),
    [vehicles, maintenance, ownReminders, account, today],
  );
}

export function useForecaster(): (reminder: Reminder) => Forecast | undefined {
  const books = useMileageBooks();
  const now = toLocal(useNow(), useAccount().timezone);
  return useCallback((reminder) => forecastOf(reminder, books, now), [books, now]);
}
