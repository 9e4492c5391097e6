import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { GuestForm } from '../features/guests/guest-form';
import { GuestScreen } from '../features/guests/guest-screen';
import { GuestsScreen } from '../features/guests/guests-screen';
import { TaskForm } from '../features/tasks/task-form';
import { TasksScreen } from '../features/tasks/tasks-screen';
import type { FormParams } from '../shell/routes';
import { Rows } from '../ui/layout';
import { Row } from '../ui/row';

export type ScheduleRoutes = {
  Guest: { id: string };
  GuestForm: FormParams<'guests'>;
  Guests: undefined;
  TaskForm: FormParams<'tasks'>;
  Tasks: undefined;
};

export const scheduleScreens = {
  Guest: GuestScreen,
  GuestForm,
  Guests: GuestsScreen,
  TaskForm,
  Tasks: TasksScreen,
};

export function ScheduleMoreRows(): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Rows>
      <Row chevron icon={ListChecks} title="Tasks" onPress={() => navigate('Tasks')} />
      <Row chevron icon={Users} title="Guests" onPress={() => navigate('Guests')} />
    </Rows>
  );
}
