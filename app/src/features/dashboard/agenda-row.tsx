import type { AgendaItem } from '@fleet/core/agenda/agenda';
import type { Handover } from '@fleet/core/trips/schedule';
import { useNavigation } from '@react-navigation/native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { dotted, useFormat } from '../../ui/format';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { WaitingMarkLine } from '../offline/waiting-mark';
import { DueReminderRow } from '../reminders/reminder-row';
import { TaskRow } from '../tasks/task-row';
import { useTripNames } from '../trips/trip-names';

const looks = {
  pickup: { label: 'Pickup', icon: ArrowUpRight, tone: 'info' },
  return: { label: 'Return', icon: ArrowDownLeft, tone: 'accent' },
} as const;

export function AgendaRow({ item }: { item: AgendaItem }): ReactNode {
  if ('handover' in item) return <HandoverRow {...item.handover} />;
  return 'task' in item ? <TaskRow task={item.task} /> : <DueReminderRow reminder={item.reminder} />;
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
    >
      <WaitingMarkLine id={trip.id} />
    </Row>
  );
}
