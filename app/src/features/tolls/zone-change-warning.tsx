import { findTripsWithChangedTolls } from '@fleet/core/tolls/zone-change';
import type { Trip } from '@fleet/core/trips/trip';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { useAccount, useBooks } from '../../data/hooks';
import { dotted, useFormat } from '../../ui/format';
import { Rows } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { useShortened } from '../../ui/use-shortened';
import { useTripNames } from '../trips/trip-names';

/** Lists the trips that gained or lost a toll through a time zone change since this component mounted. */
export function ZoneChangeWarning(): ReactNode {
  const format = useFormat();
  const books = useBooks();
  const { timezone } = useAccount();
  const [initial] = useState({ timezone, trips: books.trips });
  const trips = useMemo(
    () => (timezone === initial.timezone ? [] : findTripsWithChangedTolls(initial.trips, books)),
    [timezone, initial, books],
  );
  const { shown, more } = useShortened(trips, 5, 'trip');
  if (trips.length === 0) return null;
  return (
    <>
      <Notice tone="warning">
        {format.count(trips.length, 'trip')} gained or lost a toll, because trip times moved with the zone and toll
        times did not. To put that right, set the old times again or change the zone back.
      </Notice>
      <Rows>
        {shown.map((trip) => (
          <PreviousTimesRow key={trip.id} trip={trip} />
        ))}
        {more}
      </Rows>
    </>
  );
}

function PreviousTimesRow({ trip }: { trip: Trip }): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const { guest, car } = useTripNames(trip);
  return (
    <Row
      chevron
      title={dotted(guest, car)}
      subtitle={`Was ${format.dayAndTime(trip.pickupLocal)} to ${format.dayAndTime(trip.returnLocal)}`}
      onPress={() => navigate('Trip', { id: trip.id })}
    />
  );
}
