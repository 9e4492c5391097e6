import { type DatedReading, mileageHistory } from '@fleet/core/vehicles/mileage-history';
import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import { type ReactNode, useMemo } from 'react';
import { useRecord } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { useFormat } from '../../ui/format';
import { GoneScreen } from '../../ui/gone-screen';
import { List } from '../../ui/list';
import { EmptyState } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { WaitingMarkLine } from '../offline/waiting-mark';
import { MileageCard } from './mileage-card';
import { useMileageBooks } from './use-mileage-books';

const sources = {
  host: { label: 'Entered by you', screen: undefined },
  maintenance: { label: 'Maintenance', screen: 'MaintenanceForm' },
  pickup: { label: 'Trip pickup', screen: 'Trip' },
  return: { label: 'Trip return', screen: 'Trip' },
} as const;

export function MileageScreen({ route }: ScreenProps<'Mileage'>): ReactNode {
  const car = useRecord('vehicles', route.params.id);
  const books = useMileageBooks();
  const items = useMemo(() => (car ? mileageHistory(car, books).reverse() : []), [car, books]);
  if (!car) return <GoneScreen kind="vehicles" />;
  return (
    <Screen fixed title={car.name}>
      <MileageCard car={car} />
      <List
        sections={[{ title: 'Readings', items }]}
        inSight={12}
        keyOf={({ id, source }) => source + id}
        renderItem={(reading) => <ReadingRow {...reading} />}
        empty={
          <EmptyState
            icon={Gauge}
            title="No readings yet"
            text="Each update is kept here, with the figures from maintenance and Turo’s export."
          />
        }
      />
    </Screen>
  );
}

function ReadingRow({ id, source, at, mileage }: DatedReading): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const { label, screen } = sources[source];
  return (
    <Row
      title={format.day(at)}
      subtitle={label}
      trailing={<Text variant="amount">{format.distance(mileage)}</Text>}
      onPress={screen && (() => navigate(screen, { id }))}
    >
      <WaitingMarkLine id={id} />
    </Row>
  );
}
