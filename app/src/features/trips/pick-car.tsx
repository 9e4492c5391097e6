import { candidatesFor } from '@fleet/core/imports/choose-car';
import { partsOfName } from '@fleet/core/imports/link-cars';
import type { Trip } from '@fleet/core/trips/trip';
import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import { type ReactNode, useMemo } from 'react';
import { useEditor, useRecords } from '../../data/hooks';
import { Badge } from '../../ui/badge';
import { TextButton } from '../../ui/buttons';
import { PickerRow } from '../../ui/form/choice-fields';
import { dotted } from '../../ui/format';
import { Rows, SectionTitle } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useAttempt } from '../../ui/toast';
import { unlessIn } from '../vehicles/car-options';

const OFFERED = 3;

/** Offers the likeliest cars for an Unassigned trip, each one tap away. */
export function PickCar({ trip }: { trip: Trip }): ReactNode {
  const { navigate } = useNavigation();
  const editor = useEditor();
  const attempt = useAttempt();
  const vehicles = useRecords('vehicles');
  const trips = useRecords('trips');
  const candidates = useMemo(() => candidatesFor(trip, { vehicles, trips }), [trip, vehicles, trips]);
  const offered = candidates.filter(({ fits }) => fits === candidates[0]?.fits).slice(0, OFFERED);
  const { name, plate, anyOf } = trip.unmatchedCar ?? {};
  const choose = (vehicleId: string): Promise<boolean> =>
    attempt(editor.update('trips', trip.id, { vehicleId }), 'Saved');
  return (
    <>
      <SectionTitle
        title={anyOf ? `Which car is ${anyOf}?` : `Which ${name ?? 'car'}?`}
        action={
          <TextButton
            label="Add a car"
            onPress={() => navigate('VehicleForm', { defaults: { ...partsOfName(name ?? ''), plate } })}
          />
        }
      />
      {candidates.length === 0 && <Text color="muted">You have no cars yet. Add this one first.</Text>}
      <Rows>
        {offered.map(({ car, isFree }) => (
          <Row
            key={car.id}
            icon={CarFront}
            title={car.name}
            subtitle={unlessIn(car.name, car.plate)}
            trailing={<Badge label={isFree ? 'Free' : 'Booked then'} tone={isFree ? 'accent' : 'muted'} />}
            onPress={() => choose(car.id)}
          />
        ))}
        {candidates.length > offered.length && (
          <PickerRow
            label="Another car"
            value=""
            onChange={choose}
            options={candidates.map(({ car, isFree }) => ({
              value: car.id,
              label: car.name,
              detail: dotted(unlessIn(car.name, car.plate), isFree ? 'Free' : 'Booked then'),
            }))}
          />
        )}
      </Rows>
    </>
  );
}
