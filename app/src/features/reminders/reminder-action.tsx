import type { Reminder } from '@fleet/core/reminders/reminders';
import type { Day } from '@fleet/core/time/days';
import { monthsLater } from '@fleet/core/time/days';
import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useEditor } from '../../data/hooks';
import { TextButton } from '../../ui/buttons';
import { DayField } from '../../ui/form/date-fields';
import { FormSheet } from '../../ui/form/form-sheet';
import { useSavingForm } from '../../ui/form/use-saving-form';
import { Inline, Rows, Stack } from '../../ui/layout';
import { ValueRow } from '../../ui/row';

interface Renewal {
  reminder: Reminder;
  nextDue: Day;
}

/** Puts "Log it" or "Renewed" beside a reminder's row, or under it when large text needs the room. */
export function WithReminderAction({ reminder, children }: PropsWithChildren<{ reminder: Reminder }>): ReactNode {
  const { navigate } = useNavigation();
  const [renewal, setRenewal] = useState<Renewal>();
  const { car, dueDate } = reminder;
  const { action, title, ownReminderId, everyMonths } = reminder.routine;

  function act(): void {
    if (action === 'renew' && dueDate && everyMonths) {
      setRenewal({ reminder, nextDue: monthsLater(dueDate, everyMonths) });
    } else {
      const work = ownReminderId ? { type: 'other' as const, note: title, ownReminderId } : {};
      navigate('MaintenanceForm', { defaults: { vehicleId: car.id, type: 'oil_change', ...work } });
    }
  }

  return (
    <Inline wrap gap={0} style={styles.line}>
      <Stack style={styles.row}>{children}</Stack>
      <TextButton label={action === 'renew' ? 'Renewed' : 'Log it'} hint={`(${title}, ${car.name})`} onPress={act} />
      {renewal && <RenewalSheet {...renewal} onClose={() => setRenewal(undefined)} />}
    </Inline>
  );
}

function RenewalSheet({ reminder: { car, routine }, nextDue, onClose }: Renewal & { onClose(): void }): ReactNode {
  const editor = useEditor();
  const form = useSavingForm({ dueDate: nextDue }, ({ dueDate }) =>
    routine.ownReminderId
      ? editor.update('ownReminders', routine.ownReminderId, { dueDate })
      : editor.update('vehicles', car.id, { registrationDue: dueDate }),
  );
  return (
    <FormSheet title={`${routine.title} renewed`} form={form} onClose={onClose}>
      <Rows>
        <ValueRow label="Car" value={car.name} />
        <DayField control={form.control} name="dueDate" label="Next due" />
      </Rows>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'flex-end', columnGap: 8 },
  row: { flexGrow: 1, flexBasis: '74%' },
});
