import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';
import { useRecord } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { Button, TextButton } from '../../ui/buttons';
import { GoneScreen } from '../../ui/gone-screen';
import { EmptyState } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { ExpenseList } from '../expenses/expense-list';
import { MaintenanceList } from '../maintenance/maintenance-list';
import { ReminderList } from '../reminders/reminder-list';
import { TripList } from '../trips/trip-list';
import { VehicleOverview } from './vehicle-overview';

const tabs = ['Overview', 'Trips', 'Expenses', 'Maintenance', 'Reminders'] as const;

export function VehicleScreen({ route, navigation }: ScreenProps<'Vehicle' | 'CarReminders'>): ReactNode {
  const { id } = route.params;
  const car = useRecord('vehicles', id);
  const [tab, setTab] = useState<(typeof tabs)[number]>(route.name === 'CarReminders' ? 'Reminders' : 'Overview');
  if (!car) return <GoneScreen kind="vehicles" />;

  const noTrips = (
    <EmptyState icon={CalendarDays} title="No trips yet" text="This car’s Turo trips and private rentals appear here.">
      <Button
        label="Add a private trip"
        onPress={() => navigation.navigate('TripForm', { defaults: { vehicleId: id } })}
      />
    </EmptyState>
  );
  return (
    <Screen
      fixed
      title={car.name}
      action={<TextButton label="Edit" onPress={() => navigation.navigate('VehicleForm', { id })} />}
    >
      <Segmented options={tabs} value={tab} onChange={setTab} />
      {tab === 'Overview' && <VehicleOverview car={car} />}
      {tab === 'Trips' && <TripList vehicleId={id} empty={noTrips} />}
      {tab === 'Expenses' && <ExpenseList vehicleId={id} />}
      {tab === 'Maintenance' && <MaintenanceList vehicleId={id} />}
      {tab === 'Reminders' && <ReminderList car={car} />}
    </Screen>
  );
}
