import { needsAction } from '@fleet/core/reminders/reminders';
import type { Vehicle } from '@fleet/core/vehicles/vehicle';
import { type ReactNode, useMemo } from 'react';
import { Badge } from '../../ui/badge';
import { reminderIcons } from './reminder-looks';
import { useIsPressing, useReminders } from './use-reminders';

/** The most pressing thing that a car needs. */
export function ReminderBadge({ car }: { car: Vehicle }): ReactNode {
  const reminders = useReminders(car);
  const isPressing = useIsPressing();
  const first = useMemo(() => reminders.find(isPressing), [reminders, isPressing]);
  if (!first) return null;

  const { routine, state } = first;
  const others = reminders.filter((reminder) => reminder !== first && needsAction(reminder)).length;
  const what = routine.kind === 'oil_change' ? 'Oil' : routine.title;
  return (
    <Badge
      icon={reminderIcons[routine.kind]}
      tone={state === 'overdue' ? 'danger' : 'warning'}
      label={`${what} ${state === 'upcoming' ? 'due mid-trip' : state}${others > 0 ? ` +${others}` : ''}`}
    />
  );
}
