import { ofCar } from '@fleet/core/records/indexes';
import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';
import { useRecords } from '../../data/hooks';
import { useFormat } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { useShowTrips } from './trip-filters';

export function UnassignedNotice(): ReactNode {
  const { navigate } = useNavigation();
  const trips = useRecords('trips');
  const format = useFormat();
  const showTrips = useShowTrips();
  const waiting = ofCar(trips, null).filter(({ cancelledAt }) => !cancelledAt);
  const [first, second] = waiting;
  if (!first) return null;
  const show = (): void => (second ? showTrips({ vehicleId: null }) : navigate('Trip', { id: first.id }));
  return (
    <Notice tone="warning" icon={Inbox} onPress={show}>
      {format.count(waiting.length, 'booking needs', 'bookings need')} a car
    </Notice>
  );
}
