import type { Month } from '@fleet/core/time/days';
import { useNavigation } from '@react-navigation/native';
import Handshake from 'lucide-react-native/icons/handshake';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { FreeCarsScreen } from '../features/availability/free-cars-screen';
import { BlockForm } from '../features/blocks/block-form';
import { GuestForm } from '../features/guests/guest-form';
import { GuestScreen } from '../features/guests/guest-screen';
import { GuestsScreen } from '../features/guests/guests-screen';
import { NextPartnerStatementScreen } from '../features/partners/next-statement-screen';
import { PartnerForm } from '../features/partners/partner-form';
import { PartnerScreen } from '../features/partners/partner-screen';
import { PartnersScreen } from '../features/partners/partners-screen';
import { PartnerPaymentForm } from '../features/partners/payment-form';
import { PartnerShareForm } from '../features/partners/share-form';
import { PartnerStatementScreen } from '../features/partners/statement-screen';
import { TaskForm } from '../features/tasks/task-form';
import { TasksScreen } from '../features/tasks/tasks-screen';
import type { FormParams } from '../shell/routes';
import { Rows } from '../ui/layout';
import { Row } from '../ui/row';

export type ScheduleRoutes = {
  BlockForm: FormParams<'blocks'>;
  FreeCars: undefined;
  Guest: { id: string };
  GuestForm: FormParams<'guests'>;
  Guests: undefined;
  NextPartnerStatement: { partnerId: string; month: Month };
  Partner: { id: string };
  PartnerForm: FormParams<'partners'>;
  PartnerPaymentForm: FormParams<'partnerPayments'>;
  PartnerShareForm: FormParams<'partnerShares'>;
  PartnerStatement: { id: string };
  Partners: undefined;
  TaskForm: FormParams<'tasks'>;
  Tasks: undefined;
};

export const scheduleScreens = {
  BlockForm,
  FreeCars: FreeCarsScreen,
  Guest: GuestScreen,
  GuestForm,
  Guests: GuestsScreen,
  NextPartnerStatement: NextPartnerStatementScreen,
  Partner: PartnerScreen,
  PartnerForm,
  PartnerPaymentForm,
  PartnerShareForm,
  PartnerStatement: PartnerStatementScreen,
  Partners: PartnersScreen,
  TaskForm,
  Tasks: TasksScreen,
};

export function ScheduleMoreRows(): ReactNode {
  const { navigate } = useNavigation();
  return (
    <Rows>
      <Row chevron icon={ListChecks} title="Tasks" onPress={() => navigate('Tasks')} />
      <Row chevron icon={Users} title="Guests" onPress={() => navigate('Guests')} />
      <Row chevron icon={Handshake} title="Partners" onPress={() => navigate('Partners')} />
    </Rows>
  );
}
