import type { Task } from '@fleet/core/tasks/task';
import { urgencyOf } from '@fleet/core/tasks/urgency';
import { useNavigation } from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useEditor, useToday } from '../../data/hooks';
import { Tappable } from '../../ui/buttons';
import { useFormat } from '../../ui/format';
import { Icon } from '../../ui/icon';
import { Inline, Stack } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { size } from '../../ui/theme';
import { useAttempt } from '../../ui/toast';
import { WaitingMark } from '../offline/waiting-mark';
import { useCarName } from '../vehicles/use-car-name';

const TICK = 26;

export const TaskRow = memo(function TaskRow({ task }: { task: Task }): ReactNode {
  const { id, title, dueDate, done } = task;
  const { navigate } = useNavigation();
  const format = useFormat();
  const editor = useEditor();
  const attempt = useAttempt();
  const carName = useCarName(task.vehicleId);
  const isOverdue = urgencyOf(task, useToday()) === 'overdue';
  const mark = (isDone: boolean): Promise<void> => editor.update('tasks', id, { done: isDone });
  const trailing = (
    <>
      {dueDate && (
        <Text variant="caption" color={isOverdue ? 'danger' : 'muted'}>
          {format.nearDay(dueDate)}
        </Text>
      )}
      <WaitingMark id={id} />
    </>
  );
  return (
    <Inline gap={0}>
      <Tappable
        role="checkbox"
        aria-label={title}
        aria-checked={done}
        onPress={() => attempt(mark(!done), done ? 'Task reopened' : 'Task done', () => mark(done))}
        style={styles.tick}
      >
        <Icon glyph={done ? CircleCheck : Circle} color={done ? 'accent' : 'muted'} size={TICK} />
      </Tappable>
      <Stack grow>
        <Row title={title} subtitle={carName} trailing={trailing} onPress={() => navigate('TaskForm', { id })} />
      </Stack>
    </Inline>
  );
});

// It takes the place of another row's icon, so that the titles line up.
const styles = StyleSheet.create({ tick: { width: size.tile + size.gap, paddingLeft: (size.tile - TICK) / 2 } });
