import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { ComingUpScreen } from '../features/dashboard/coming-up';
import { MaintenanceForm } from '../features/maintenance/maintenance-form';
import { MileageScreen } from '../features/mileage/mileage-screen';
import { OwnReminderForm } from '../features/reminders/own-reminder-form';
import { SettingsScreen } from '../features/settings/settings-screen';
import { VehicleScreen } from '../features/vehicles/vehicle-screen';
import type { FormParams } from '../shell/routes';
import { Rows } from '../ui/layout';
import { Row } from '../ui/row';

export type CareRoutes = {
  /** A car, opened on its Reminders tab. */
  CarReminders: { id: string };
  ComingUp: undefined;
  MaintenanceForm: FormParams<'maintenance'>;
  Mileage: { id: string };
  OwnReminderForm: FormParams<'ownReminders'>;
  Settings: undefined;
};

export const careScreens = {
  CarReminders: VehicleScreen,
  ComingUp: ComingUpScreen,
  MaintenanceForm,
  Mileage: MileageScreen,
  OwnReminderForm,
  Settings: SettingsScreen,
};

export function CareMoreRows(): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Rows>
      <Row
        chevron
        icon={Settings}
        title="Settings"
        subtitle="Notifications, reminders, time zone"
        onPress={() => navigate('Settings')}
      />
    </Rows>
  );
}
