import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactNode } from 'react';
import { useAccountData, useRecords, useToday } from '../../data/hooks';
import { Button } from '../../ui/buttons';
import { useFormat } from '../../ui/format';
import { EmptyState } from '../../ui/notice';
import { TabScreen } from '../../ui/screen';
import { ReviewNotice } from '../mail/review-notice';
import { UnassignedNotice } from '../trips/unassigned-notice';
import { ComingUp } from './coming-up';
import { IncomeCard } from './income-card';
import { OnTheRoad } from './on-the-road';
import { QuickAdd } from './quick-add';

export function DashboardScreen(): ReactNode {
  const { navigate } = useNavigation();
  const { sync } = useAccountData();
  const hasCars = useRecords('vehicles').size > 0;
  const today = useFormat().date(useToday(), { weekday: 'long', day: 'numeric', month: 'long' });
  return (
    <TabScreen title="Dashboard" eyebrow={today} action={hasCars && <QuickAdd />} onRefresh={sync}>
      <IncomeCard />
      <UnassignedNotice />
      <ReviewNotice />
      {hasCars ? (
        <>
          <OnTheRoad />
          <ComingUp />
        </>
      ) : (
        <EmptyState
          icon={CarFront}
          title="See what each car earns"
          text="Add a car, or import your Turo earnings to bring in every car and trip at once."
        >
          <Button label="Add your first car" onPress={() => navigate('VehicleForm', {})} />
          <Button kind="secondary" label="Import from Turo" onPress={() => navigate('Import')} />
        </EmptyState>
      )}
    </TabScreen>
  );
}
