import { isInUse, type Reminder } from '@fleet/core/reminders/reminders';
import type { Vehicle } from '@fleet/core/vehicles/vehicle';
import { useNavigation } from '@react-navigation/native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useToday } from '../../data/hooks';
import { Button } from '../../ui/buttons';
import { Rows, Scrolling, SectionTitle } from '../../ui/layout';
import { EmptyState } from '../../ui/notice';
import { Row } from '../../ui/row';
import { PermissionInvite } from '../notifications/push-settings';
import { reminderIcons } from './reminder-looks';
import { ReminderRow } from './reminder-row';
import { useReminders } from './use-reminders';

const builtIn = [
  { kind: 'oil_change', title: 'Set up the oil reminder', subtitle: 'Enter the mileage of the last oil change' },
  { kind: 'registration', title: 'Set up the registration reminder', subtitle: 'Enter the day it is due' },
] as const;

const rowsOf = (reminders: Reminder[]): ReactNode => (
  <Rows>
    {reminders.map((reminder) => (
      <ReminderRow key={reminder.key} reminder={reminder} />
    ))}
  </Rows>
);

export function OpenReminders({ car, most }: { car: Vehicle; most?: number }): ReactNode {
  return rowsOf(
    useReminders(car)
      .filter(({ state }) => state !== 'done')
      .slice(0, most),
  );
}

/** A car's Reminders tab. */
export function ReminderList({ car }: { car: Vehicle }): ReactNode {
  const { navigate } = useNavigation();
  const reminders = useReminders(car);
  if (!isInUse(car, useToday()))
    return <EmptyState icon={BellOff} title="Reminders are off" text="An archived or sold car has none." />;

  const done = reminders.filter(({ state }) => state === 'done');
  const unset = builtIn.filter(({ kind }) => !reminders.some(({ routine }) => routine.kind === kind));
  return (
    <Scrolling>
      <OpenReminders car={car} />
      <Rows>
        {unset.map(({ kind, ...words }) => (
          <Row
            key={kind}
            chevron
            icon={reminderIcons[kind]}
            onPress={() => navigate('VehicleForm', { id: car.id })}
            {...words}
          />
        ))}
      </Rows>
      <Button
        kind="secondary"
        icon={Plus}
        label="Add your own reminder"
        onPress={() => navigate('OwnReminderForm', { defaults: { vehicleId: car.id } })}
      />
      {reminders.length > 0 && <PermissionInvite />}
      {done.length > 0 && <SectionTitle title="Finished" />}
      {rowsOf(done)}
    </Scrolling>
  );
}
