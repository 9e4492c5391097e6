import { tasksByUrgency, type Urgency, urgencies } from '@fleet/core/tasks/urgency';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useMemo } from 'react';
import { useRecords, useToday } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { AddButton, Button } from '../../ui/buttons';
import { idOf, List } from '../../ui/list';
import { EmptyState } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { useSearch } from '../../ui/search';
import { findCarName } from '../vehicles/use-car-name';
import { TaskRow } from './task-row';

const titles: Record<Urgency, string> = {
  overdue: 'Overdue',
  today: 'Today',
  later: 'Later',
  undated: 'Any time',
  done: 'Done',
};

export function TasksScreen({ navigation }: ScreenProps<'Tasks'>): ReactNode {
  const tasks = useRecords('tasks');
  const vehicles = useRecords('vehicles');
  const today = useToday();
  const { matches, box, noMatch } = useSearch('tasks', tasks.size, 1);
  const sections = useMemo(() => {
    const found = tasks.values().filter((task) => matches(task.title, findCarName(vehicles, task.vehicleId)));
    const groups = tasksByUrgency(found, today);
    return urgencies.map((urgency) => ({ title: titles[urgency], items: groups.get(urgency) ?? [] }));
  }, [tasks, vehicles, today, matches]);
  const add = (): void => navigation.navigate('TaskForm', {});
  return (
    <Screen fixed title="Tasks" action={<AddButton label="Add task" onPress={add} />}>
      {box}
      <List
        sections={sections}
        inSight={13}
        keyOf={idOf}
        renderItem={(task) => <TaskRow task={task} />}
        empty={
          noMatch ?? (
            <EmptyState
              icon={ListChecks}
              title="No tasks yet"
              text="Note what needs doing, and it shows on the Dashboard."
            >
              <Button label="Add a task" onPress={add} />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}
