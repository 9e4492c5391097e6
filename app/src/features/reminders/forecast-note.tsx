import type { Reminder } from '@fleet/core/reminders/reminders';
import { dayOf } from '@fleet/core/time/zones';
import { type ReactNode, useMemo } from 'react';
import { useRecord, useToday } from '../../data/hooks';
import { useFormat } from '../../ui/format';
import { Text } from '../../ui/text';
import { useForecaster } from './use-reminders';

/** Says when a reminder will likely fall due, and warns if a guest has the car then. */
export function ForecastNote({ reminder }: { reminder: Reminder }): ReactNode {
  const format = useFormat();
  const today = useToday();
  const forecastOf = useForecaster();
  const forecast = useMemo(() => forecastOf(reminder), [forecastOf, reminder]);
  const guest = useRecord('guests', forecast?.trip?.guestId)?.name ?? forecast?.trip?.guestName;
  if (!forecast) return null;

  const { day, trip, isEstimate } = forecast;
  if (!trip && day >= today) return <Text variant="caption">Likely around {format.day(day)}</Text>;
  const days = trip && format.period({ from: dayOf(trip.pickupLocal), to: dayOf(trip.returnLocal) });
  return (
    <Text variant="caption" color="warning">
      {days
        ? `${isEstimate ? 'Likely' : 'Falls'} during ${guest ? `${guest}’s` : 'a'} trip, ${days}`
        : 'Likely reached by now. Update the mileage.'}
    </Text>
  );
}
