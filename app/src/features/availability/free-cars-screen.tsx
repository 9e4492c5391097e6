import { freeAndTaken, nextFriday } from '@fleet/core/availability/free-cars';
import { dayIn } from '@fleet/core/time/zones';
import type { Vehicle } from '@fleet/core/vehicles/vehicle';
import { useNavigation } from '@react-navigation/native';
import Car from 'lucide-react-native/icons/car';
import Inbox from 'lucide-react-native/icons/inbox';
import { memo, type ReactNode } from 'react';
import { type UseFormReturn, useForm, useWatch } from 'react-hook-form';
import { useAccount, useToday } from '../../data/hooks';
import { useFormat } from '../../ui/format';
import { idOf, List } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useShowTrips } from '../trips/trip-filters';
import { type TripFields, TripTimes } from '../trips/trip-times';
import { statusBadges, unlessIn, useCars } from '../vehicles/car-options';
import { useHoldsByCar, useHoldText, useOpenHold, usualTimesFrom } from './use-holds';

export function FreeCarsScreen(): ReactNode {
  const { timezone } = useAccount();
  const form = useForm<TripFields>({ defaultValues: usualTimesFrom(nextFriday(useToday()), timezone) });
  return (
    <Screen fixed title="Free cars">
      <FreeCarList form={form} />
    </Screen>
  );
}

// Memoized because `useForm` re-renders the parent after mounting.
const FreeCarList = memo(function FreeCarList({ form }: { form: UseFormReturn<TripFields> }): ReactNode {
  const { navigate } = useNavigation();
  const { timezone } = useAccount();
  const format = useFormat();
  const open = useOpenHold();
  const showTrips = useShowTrips();
  const [pickupAt, returnAt] = useWatch({ control: form.control, name: ['pickupAt', 'returnAt'] });
  const holds = useHoldsByCar({ pickupAt, returnAt });
  const textOf = useHoldText({ pickupAt, returnAt });
  const { free, taken } = freeAndTaken(useCars(), holds, dayIn(returnAt, timezone));
  const unassigned = holds.get(null)?.length ?? 0;
  const isBackwards = returnAt <= pickupAt;

  function renderCar(car: Vehicle): ReactNode {
    const { id, name, plate, status } = car;
    const hold = holds.get(id)?.[0];
    if (hold) return <Row chevron icon={Car} title={name} subtitle={textOf(hold)} onPress={() => open(hold)} />;
    if (!free.includes(car)) return <Row icon={Car} title={name} subtitle={statusBadges[status].label} />;
    return (
      <Row
        icon={Car}
        tone="accent"
        title={name}
        subtitle={unlessIn(name, plate)}
        trailing={
          <Text variant="strong" color="accent">
            Book
          </Text>
        }
        onPress={() => navigate('TripForm', { defaults: { vehicleId: id, pickupAt, returnAt } })}
      />
    );
  }

  const header = (
    <>
      <TripTimes form={form} />
      {isBackwards && <Notice tone="danger">The return must be after the pickup</Notice>}
      {!isBackwards && free.length === 0 && (
        <Notice tone="muted" icon={Car}>
          No car is free for all of that time. Try fewer days.
        </Notice>
      )}
      {unassigned > 0 && free.length > 0 && (
        <Notice tone="warning" icon={Inbox} onPress={() => showTrips({ vehicleId: null })}>
          {format.count(unassigned, 'booking on these days still needs', 'bookings on these days still need')} a car
        </Notice>
      )}
    </>
  );
  const sections = [
    { title: format.count(free.length, 'car is free', 'cars are free'), items: free },
    { title: 'Not free', items: taken },
  ];
  return (
    <List
      header={header}
      sections={isBackwards ? [] : sections}
      inSight={12}
      keyOf={idOf}
      renderItem={renderCar}
      empty={null}
    />
  );
});
