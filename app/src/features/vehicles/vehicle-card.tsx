import { dayOf, type LocalTime } from '@fleet/core/time/zones';
import type { Vehicle } from '@fleet/core/vehicles/vehicle';
import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../data/hooks';
import { Badge } from '../../ui/badge';
import { Tappable } from '../../ui/buttons';
import { dotted, unbroken, useFormat } from '../../ui/format';
import { type Glyph, Icon } from '../../ui/icon';
import { Inline } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { WaitingMark } from '../offline/waiting-mark';
import { ReminderBadge } from '../reminders/reminder-badge';
import { getStatusBadge, unlessIn } from './car-options';

interface Props {
  car: Vehicle;
  /** Absent unless a guest has it now. */
  backAt: LocalTime | undefined;
}

export const VehicleCard = memo(function VehicleCard({ car, backAt }: Props): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const today = useToday();
  return (
    <Tappable onPress={() => navigate('Vehicle', { id: car.id })} style={styles.card}>
      <Row
        icon={CarFront}
        tone={backAt ? 'accent' : 'muted'}
        title={car.name}
        subtitle={dotted(unlessIn(car.name, car.plate), unlessIn(car.name, car.year))}
        trailing={<Badge {...getStatusBadge(car, today)} />}
      >
        {backAt ? (
          <Text variant="caption" color="accent">
            On the road until {unbroken(dayOf(backAt) === today ? format.time(backAt) : format.day(backAt))}
          </Text>
        ) : null}
      </Row>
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
