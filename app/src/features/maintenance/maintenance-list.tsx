import { type Maintenance, type MaintenanceType, maintenanceTypeNames } from '@fleet/core/maintenance/maintenance';
import { servicesOf } from '@fleet/core/maintenance/service-history';
import { useNavigation } from '@react-navigation/native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Droplet from 'lucide-react-native/icons/droplet';
import Hammer from 'lucide-react-native/icons/hammer';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useRecords } from '../../data/hooks';
import { AddButton, Button } from '../../ui/buttons';
import { Money } from '../../ui/figures';
import { dotted, useFormat } from '../../ui/format';
import type { Glyph } from '../../ui/icon';
import { Inline, Stack } from '../../ui/layout';
import { idOf, List } from '../../ui/list';
import { EmptyState } from '../../ui/notice';
import { Row } from '../../ui/row';
import { useSearch } from '../../ui/search';
import { Text } from '../../ui/text';
import { WaitingMark } from '../offline/waiting-mark';

const icons: Record<MaintenanceType, Glyph> = {
  oil_change: Droplet,
  tyres: CircleDot,
  brakes: Disc3,
  repair: Hammer,
  other: Wrench,
};

/** One car's service history, latest first. */
export function MaintenanceList({ vehicleId }: { vehicleId: string }): ReactNode {
  const { navigate } = useNavigation();
  const history = servicesOf({ maintenance: useRecords('maintenance') }, vehicleId);
  const { matches, box, noMatch } = useSearch('records', history.length, 1);
  const log = (): void => navigate('MaintenanceForm', { defaults: { vehicleId } });
  return (
    <>
      {box && (
        <Inline>
          <Stack grow>{box}</Stack>
          <AddButton label="Log maintenance" onPress={log} />
        </Inline>
      )}
      <List
        sections={[{ items: history.filter(({ type, note }) => matches(maintenanceTypeNames[type], note)).reverse() }]}
        inSight={10}
        keyOf={idOf}
        renderItem={(record) => <MaintenanceRow {...record} />}
        empty={
          noMatch ?? (
            <EmptyState
              icon={Wrench}
              title="No maintenance yet"
              text="Logging work adds its cost to the expenses, and an oil change resets its reminder."
            >
              <Button label="Log maintenance" onPress={log} />
            </EmptyState>
          )
        }
      />
    </>
  );
}

function MaintenanceRow({ id, type, date, mileage, cost, note }: Maintenance): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  return (
    <Row
      icon={icons[type]}
      title={maintenanceTypeNames[type]}
      subtitle={dotted(format.day(date), format.distance(mileage))}
      trailing={
        <>
          {cost > 0 && <Money amount={cost} />}
          <WaitingMark id={id} />
        </>
      }
      onPress={() => navigate('MaintenanceForm', { id })}
    >
      {note ? (
        <Text variant="caption" numberOfLines={2}>
          {note}
        </Text>
      ) : null}
    </Row>
  );
}
