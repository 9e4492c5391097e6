import { modelName, type Vehicle } from '@fleet/core/vehicles/vehicle';
import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../ui/badge';
import { AddButton, Button, Tappable } from '../../ui/buttons';
import { dotted, useFormat } from '../../ui/format';
import { type Glyph, Icon } from '../../ui/icon';
import { Inline } from '../../ui/layout';
import { idOf, List } from '../../ui/list';
import { EmptyState } from '../../ui/notice';
import { Row } from '../../ui/row';
import { TabScreen } from '../../ui/screen';
import { matcherFor, SearchBox } from '../../ui/search';
import { Text } from '../../ui/text';
import { WaitingMark } from '../offline/waiting-mark';
import { ReminderBadge } from '../reminders/reminder-badge';
import { statusBadges, useCars } from './car-options';

export function FleetScreen(): ReactNode {
  const { navigate } = useNavigation();
  const cars = useCars();
  const [query, setQuery] = useState('');
  const matches = matcherFor(query);
  const add = (): void => navigate('VehicleForm', {});
  return (
    <TabScreen fixed title="Fleet" action={<AddButton label="Add car" onPress={add} />}>
      {(cars.length > 8 || query !== '') && <SearchBox label="Search cars" value={query} onChange={setQuery} />}
      <List
        sections={cars.filter((car) => matches(car.name, car.plate, modelName(car))).map((car) => ({ items: [car] }))}
        inSight={7}
        keyOf={idOf}
        renderItem={(car) => <VehicleCard car={car} />}
        empty={
          <EmptyState
            icon={CarFront}
            title={query ? 'No cars match' : 'No cars yet'}
            text="Each car keeps its own trips, costs and profit."
          >
            <Button label="Add a car" onPress={add} />
          </EmptyState>
        }
      />
    </TabScreen>
  );
}

const VehicleCard = memo(function VehicleCard({ car }: { car: Vehicle }): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  return (
    <Tappable onPress={() => navigate('Vehicle', { id: car.id })} style={styles.card}>
      <Row
        icon={CarFront}
        title={car.name}
        subtitle={dotted(car.plate, car.year)}
        trailing={<Badge {...statusBadges[car.status]} />}
      />
      <Inline spread wrap>
        <Inline gap={16} wrap>
          <Fact icon={Gauge} name="Mileage" value={format.distance(car.mileage)} />
          {car.registrationDue ? (
            <Fact icon={FileText} name="Registration due" value={format.day(car.registrationDue)} />
          ) : null}
        </Inline>
        <ReminderBadge car={car} />
        <WaitingMark id={car.id} />
      </Inline>
    </Tappable>
  );
});

function Fact({ icon, name, value }: { icon: Glyph; name: string; value: string }): ReactNode {
  return (
    <Inline gap={5}>
      <Icon glyph={icon} size={15} />
      <Text variant="caption" accessibilityHint={name}>
        {value}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: 4, paddingBottom: 14, gap: 2 } });
