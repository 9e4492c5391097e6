import { type Trip, tripState } from '@fleet/core/trips/trip';
import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { useNow } from '../../data/hooks';
import { Badge } from '../../ui/badge';
import { Money } from '../../ui/figures';
import { unbroken, useFormat } from '../../ui/format';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { WaitingMark } from '../offline/waiting-mark';
import { stateBadges, useTripNames } from './trip-names';
import { useClashes } from './use-clashes';
import { useTripEarnings } from './use-trip-earnings';

export const TripRow = memo(function TripRow({ trip }: { trip: Trip }): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const { car, guest, source } = useTripNames(trip);
  const state = tripState(trip, useNow());
  const isOverlapping = useClashes(trip).length > 0;
  const when = (local: string): string =>
    unbroken(`${format.date(local, { day: 'numeric', month: 'short' })} ${format.time(local)}`);
  const trailing = (
    <>
      <Money amount={useTripEarnings(trip).total} />
      {trip.vehicleId || trip.cancelledAt ? (
        <Badge {...stateBadges[state]} />
      ) : (
        <Badge label="Pick a car" tone="warning" />
      )}
      {isOverlapping && <Badge label="Overlaps" tone="danger" icon={TriangleAlert} />}
      <WaitingMark id={trip.id} />
    </>
  );
  return (
    <Row title={guest} trailing={trailing} onPress={() => navigate('Trip', { id: trip.id })}>
      <Text variant="caption">
        {trip.vehicleId ? (
          car
        ) : (
          <Text variant="label" color="warning">
            {car}
          </Text>
        )}{' '}
        · {source}
      </Text>
      <Text variant="caption">{`${when(trip.pickupLocal)} → ${when(trip.returnLocal)}`}</Text>
    </Row>
  );
});
