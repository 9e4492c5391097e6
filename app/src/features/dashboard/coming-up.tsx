import { type Handover, handoversAhead } from '@fleet/core/trips/schedule';
import { useNavigation } from '@react-navigation/native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useMemo } from 'react';
import { useNow, useRecords } from '../../data/hooks';
import { Button } from '../../ui/buttons';
import { dotted, useFormat } from '../../ui/format';
import { Rows, SectionTitle } from '../../ui/layout';
import { EmptyState } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useTripNames } from '../trips/trip-names';

const looks = {
  pickup: { label: 'Pickup', icon: ArrowUpRight, tone: 'info' },
  return: { label: 'Return', icon: ArrowDownLeft, tone: 'accent' },
} as const;

export function ComingUp(): ReactNode {
  const { navigate } = useNavigation();
  const trips = useRecords('trips');
  const now = useNow();
  const next = useMemo(() => handoversAhead(trips.values(), now).slice(0, 5), [trips, now]);
  return (
    <>
      <SectionTitle title="Coming up" />
      <Rows>
        {next.map((handover) => (
          <HandoverRow key={handover.kind + handover.trip.id} {...handover} />
        ))}
      </Rows>
      {next.length === 0 && (
        <EmptyState icon={CalendarDays} title="Nothing ahead" text="Pickups and returns appear here.">
          <Button kind="secondary" label="Add a private trip" onPress={() => navigate('TripForm', {})} />
        </EmptyState>
      )}
    </>
  );
}

function HandoverRow({ kind, at, trip }: Handover): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const { car, guest } = useTripNames(trip);
  const { label, ...look } = looks[kind];
  return (
    <Row
      {...look}
      title={dotted(label, guest)}
      subtitle={car}
      trailing={<Text variant="caption" align="right">{`${format.nearDay(at)}\n${format.time(at)}`}</Text>}
      onPress={() => navigate('Trip', { id: trip.id })}
    />
  );
}
