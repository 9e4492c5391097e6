import type { Vehicle } from '@fleet/core/vehicles/vehicle';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CarFront from 'lucide-react-native/icons/car-front';
import { type ReactNode, useMemo, useState } from 'react';
import { AddButton, Button, Chip } from '../../ui/buttons';
import { dotted, useFormat } from '../../ui/format';
import { Inline, Stack } from '../../ui/layout';
import { idOf, List } from '../../ui/list';
import { EmptyState } from '../../ui/notice';
import { TabScreen } from '../../ui/screen';
import { useSearch } from '../../ui/search';
import { useIsPressing, useReminders } from '../reminders/use-reminders';
import { useLiveTrips } from '../trips/use-live-trips';
import { isCarFound, useCars } from './car-options';
import { VehicleCard } from './vehicle-card';

const nothingDue = <EmptyState icon={Bell} title="Nothing is due" text="No car needs a service or a renewal now." />;

export function FleetScreen(): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const cars = useCars();
  const { query, matches, box, noMatch } = useSearch('cars', cars.length);
  const [onlyDue, setOnlyDue] = useState(false);
  const wanted = useCarsWithSomethingDue(onlyDue) ?? cars;
  const shown = query ? wanted.filter((car) => isCarFound(car, matches)) : wanted;
  const returns = new Map(useLiveTrips().map(({ vehicleId, returnLocal }) => [vehicleId, returnLocal]));
  const out = shown.filter(({ id }) => returns.has(id));
  const count = dotted(
    (shown === cars ? '' : `${format.number(shown.length)} of `) + format.count(cars.length, 'car'),
    out.length > 0 && `${format.number(out.length)} on the road`,
  );

  const add = (): void => navigate('VehicleForm', {});
  const noCars = (
    <EmptyState icon={CarFront} title="No cars yet" text="Each car keeps its own trips, costs and profit.">
      <Button label="Add a car" onPress={add} />
      <Button kind="secondary" label="Import from Turo" onPress={() => navigate('Import')} />
    </EmptyState>
  );
  return (
    <TabScreen
      fixed
      title="Fleet"
      eyebrow={cars.length > 0 ? count : undefined}
      action={<AddButton label="Add car" onPress={add} />}
    >
      {(box || onlyDue) && (
        <Inline>
          <Stack grow>{box}</Stack>
          <Chip role="checkbox" label="Due" selected={onlyDue} onPress={() => setOnlyDue(!onlyDue)} />
        </Inline>
      )}
      <List
        sections={shown.map((car) => ({ items: [car] }))}
        inSight={box ? 6 : 7}
        keyOf={idOf}
        renderItem={(car) => <VehicleCard car={car} backAt={returns.get(car.id)} />}
        empty={noMatch ?? (onlyDue ? nothingDue : noCars)}
      />
    </TabScreen>
  );
}

/** The cars that wear a reminder's badge. That takes a forecast for each, so it waits until it is asked for. */
function useCarsWithSomethingDue(isAskedFor: boolean): Vehicle[] | undefined {
  const cars = useCars();
  const reminders = useReminders();
  const isPressing = useIsPressing();
  return useMemo(() => {
    if (!isAskedFor) return undefined;
    const ids = new Set(reminders.filter(isPressing).map(({ car }) => car.id));
    return cars.filter(({ id }) => ids.has(id));
  }, [isAskedFor, cars, reminders, isPressing]);
}
