import { needsAction, type Reminder } from '@fleet/core/reminders/reminders';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/badge';
import { dotted, useFormat } from '../../ui/format';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { WaitingMarkLine } from '../offline/waiting-mark';
import { useCarName } from '../vehicles/use-car-name';
import { ForecastNote } from './forecast-note';
import { WithReminderAction } from './reminder-action';
import { reminderBadges, reminderIcons, whenDue } from './reminder-looks';

/** A reminder on its car's screen. It leads to the form that sets it. */
export function ReminderRow({ reminder }: { reminder: Reminder }): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const { routine, car, state, dueMileage } = reminder;
  const badge = reminderBadges[state];
  const icon = reminderIcons[routine.kind];
  const title = dueMileage === null ? routine.title : `${routine.title} at ${format.distance(dueMileage)}`;
  const when = whenDue(reminder, format);
  const edit = (): void =>
    routine.ownReminderId
      ? navigate('OwnReminderForm', { id: routine.ownReminderId })
      : navigate('VehicleForm', { id: car.id });
  const row = { icon, title, onPress: edit, children: <ReminderNotes reminder={reminder} /> };

  // A date far ahead has nothing to renew yet.
  if (state === 'done' || (state === 'upcoming' && routine.action === 'renew'))
    return <Row {...row} subtitle={when} trailing={<Badge {...badge} />} />;

  const subtitle = (
    <>
      <Text variant={needsAction(reminder) ? 'label' : 'caption'} color={badge.tone}>
        {badge.label}
      </Text>
      {` · ${when}`}
    </>
  );
  return (
    <WithReminderAction reminder={reminder}>
      <Row {...row} tone={badge.tone} subtitle={subtitle} />
    </WithReminderAction>
  );
}

/** A due or overdue reminder in a list that mixes cars. */
export function DueReminderRow({ reminder }: { reminder: Reminder }): ReactNode {
  const { navigate } = useNavigation();
  const { routine, car, state } = reminder;
  const carName = useCarName(car.id);
  return (
    <WithReminderAction reminder={reminder}>
      <Row
        icon={reminderIcons[routine.kind]}
        tone={reminderBadges[state].tone}
        title={`${routine.title} ${state}`}
        subtitle={dotted(carName, whenDue(reminder, useFormat()))}
        onPress={() => navigate('CarReminders', { id: car.id })}
      >
        <ReminderNotes reminder={reminder} />
      </Row>
    </WithReminderAction>
  );
}

/** Only a host's own reminder is a record that can be unsent. The others are derived from the vehicle. */
function ReminderNotes({ reminder }: { reminder: Reminder }): ReactNode {
  const { ownReminderId } = reminder.routine;
  return (
    <>
      <ForecastNote reminder={reminder} />
      {ownReminderId && <WaitingMarkLine id={ownReminderId} />}
    </>
  );
}
