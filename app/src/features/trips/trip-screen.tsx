import { isInTheWay } from '@fleet/core/blocks/blocked-days';
import { ofCar } from '@fleet/core/records/indexes';
import type { Trip } from '@fleet/core/trips/trip';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRecord, useRecords } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { TextButton } from '../../ui/buttons';
import { DeleteButton } from '../../ui/form/delete-button';
import { useFormat } from '../../ui/format';
import { GoneScreen } from '../../ui/gone-screen';
import { Card, Rows } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { ValueRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { HoldNotices } from '../availability/hold-notices';
import { TripTolls } from '../tolls/trip-tolls';
import { CancelTrip } from './cancel-trip';
import { PickCar } from './pick-car';
import { TripHistory } from './trip-history';
import { TripBreakdown, TripEarnings } from './trip-money';
import { useTripNames } from './trip-names';
import { useClashes } from './use-clashes';

export function TripScreen({ route }: ScreenProps<'Trip'>): ReactNode {
  const trip = useRecord('trips', route.params.id);
  return trip ? <TripDetail trip={trip} /> : <GoneScreen kind="trips" />;
}

function TripDetail({ trip }: { trip: Trip }): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const { car, guest, source } = useTripNames(trip);
  const { id, vehicleId, guestId } = trip;
  const when = (local: string): string => `${format.nearDay(local)}, ${format.time(local)}`;
  return (
    <Screen title={guest} action={<TextButton label="Edit" onPress={() => navigate('TripForm', { id })} />}>
      {useClashes(trip).map((other) => (
        <Notice key={other.id} tone="danger" onPress={() => navigate('Trip', { id: other.id })}>
          Overlaps this car’s trip from {format.dayAndTime(other.pickupLocal)}
        </Notice>
      ))}
      {!trip.cancelledAt && <BlockedDaysNotices trip={trip} />}
      <TripEarnings trip={trip} />
      {!vehicleId && <PickCar trip={trip} />}
      <Rows>
        {vehicleId && <ValueRow label="Car" value={car} onPress={() => navigate('Vehicle', { id: vehicleId })} />}
        {guestId && <ValueRow label="Guest" value={guest} onPress={() => navigate('Guest', { id: guestId })} />}
        <ValueRow label="Pickup" value={when(trip.pickupLocal)} />
        <ValueRow label="Return" value={when(trip.returnLocal)} />
        <ValueRow label="Source" value={trip.externalRef ? `${source} reservation ${trip.externalRef}` : source} />
      </Rows>
      {trip.notes ? (
        <Card gap={4}>
          <Text variant="caption">Notes</Text>
          <Text selectable>{trip.notes}</Text>
        </Card>
      ) : null}
      <TripBreakdown trip={trip} />
      <TripTolls trip={trip} />
      {trip.source === 'platform' && <TripHistory trip={trip} />}
      {trip.source === 'private' && (
        <>
          <CancelTrip trip={trip} />
          <DeleteButton
            kind="trips"
            id={id}
            warning="Its income and adjustments leave your totals. This cannot be undone."
          />
        </>
      )}
    </Screen>
  );
}

function BlockedDaysNotices({ trip }: { trip: Trip }): ReactNode {
  const blocks = ofCar(useRecords('blocks'), trip.vehicleId).filter((block) => isInTheWay(block, trip));
  return <HoldNotices holds={blocks.map((record) => ({ kind: 'block', record }))} />;
}
