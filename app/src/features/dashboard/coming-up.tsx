import { type AgendaGroup, type AgendaItem, agendaGroups, agendaOf } from '@fleet/core/agenda/agenda';
import { memoized } from '@fleet/core/collections';
import type { Books } from '@fleet/core/records/books';
import type { Reminder } from '@fleet/core/reminders/reminders';
import type { Day } from '@fleet/core/time/days';
import type { Instant } from '@fleet/core/time/zones';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useMemo } from 'react';
import { useNow, useRecords, useToday } from '../../data/hooks';
import { Button, TextButton } from '../../ui/buttons';
import { useFormat } from '../../ui/format';
import { Rows, SectionTitle } from '../../ui/layout';
import { List } from '../../ui/list';
import { EmptyState } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { useReminders } from '../reminders/use-reminders';
import { AgendaRow } from './agenda-row';

const SHOWN = 5;

const groupTitles: Record<AgendaGroup, string> = { overdue: 'Overdue', soon: 'Due soon', undated: 'No date' };

const sharedAgenda = memoized(
  (trips: Books['trips'], tasks: Books['tasks'], reminders: Reminder[], now: Instant, today: Day) =>
    agendaOf({ trips, tasks }, reminders, now, today),
);

function useAgenda(): AgendaItem[] {
  return sharedAgenda(useRecords('trips'), useRecords('tasks'), useReminders(), useNow(), useToday());
}

export function ComingUp(): ReactNode {
  const { navigate } = useNavigation();
  const agenda = useAgenda();
  const seeAll = <TextButton label="See all" hint="that is coming up" onPress={() => navigate('ComingUp')} />;
  return (
    <>
      <SectionTitle title="Coming up" action={agenda.length > 0 && seeAll} />
      <Rows>
        {agenda.slice(0, SHOWN).map((item) => (
          <AgendaRow key={item.key} item={item} />
        ))}
      </Rows>
      {agenda.length === 0 && <NothingAhead />}
    </>
  );
}

export function ComingUpScreen(): ReactNode {
  const format = useFormat();
  const agenda = useAgenda();
  const today = useToday();
  const sections = useMemo(
    () =>
      agendaGroups(agenda, today).map(([group, items]) => ({
        title: format.titleWithCount(groupTitles[group] ?? format.nearDay(group), items.length),
        items,
      })),
    [agenda, today, format],
  );
  return (
    <Screen fixed title="Coming up">
      <List
        sections={sections}
        inSight={14}
        keyOf={({ key }) => key}
        renderItem={(item) => <AgendaRow item={item} />}
        empty={<NothingAhead />}
      />
    </Screen>
  );
}

function NothingAhead(): ReactNode {
  const { navigate } = useNavigation();
  return (
    <EmptyState icon={CalendarDays} title="Nothing ahead" text="Pickups, returns, due reminders and tasks appear here.">
      <Button kind="secondary" label="Add a private trip" onPress={() => navigate('TripForm', {})} />
    </EmptyState>
  );
}
