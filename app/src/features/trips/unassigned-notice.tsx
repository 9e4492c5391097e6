import { sumOf } from '@fleet/core/collections';
import Inbox from 'lucide-react-native/icons/inbox';
import { type ReactNode, useMemo } from 'react';
import { useRecords } from '../../data/hooks';
import { useFormat } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { useShowTrips } from './trip-filters';

export function UnassignedNotice(): ReactNode {
  const trips = useRecords('trips');
  const format = useFormat();
  const showTrips = useShowTrips();
  const count = useMemo(() => sumOf(trips.values(), (trip) => (trip.vehicleId || trip.cancelledAt ? 0 : 1)), [trips]);
  if (count === 0) return null;
  return (
    <Notice tone="warning" icon={Inbox} onPress={() => showTrips({ vehicleId: null })}>
      {format.count(count, 'booking needs', 'bookings need')} a car
    </Notice>
  );
}
