import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useRecords } from '../../data/hooks';
import { useUiState } from '../../shell/ui-state';
import { AddButton, Button, TextButton } from '../../ui/buttons';
import { Inline } from '../../ui/layout';
import { EmptyState } from '../../ui/notice';
import { TabScreen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { Calendar } from '../calendar/calendar';
import { TripFilterBar } from './trip-filters';
import { TripList } from './trip-list';

export function TripsScreen(): ReactNode {
  const { navigate } = useNavigation();
  const [filters, setFilters] = useUiState('tripFilters');
  const hasTrips = useRecords('trips').size > 0;
  const addTrip = (): void => navigate('TripForm', { defaults: { vehicleId: filters.vehicleId } });
  const empty = hasTrips ? (
    <EmptyState icon={SearchX} title="No trips match" text="Try fewer filters, or other words.">
      <Button kind="secondary" label="Clear filters" onPress={() => setFilters({})} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={CalendarDays}
      title="No trips yet"
      text="Import your Turo trips, or add a rental you arranged yourself."
    >
      <Button label="Import from Turo" onPress={() => navigate('Import')} />
      <Button kind="secondary" label="Add a private trip" onPress={addTrip} />
    </EmptyState>
  );
  const { view = 'List' } = filters;
  const actions = (
    <Inline gap={16}>
      {view === 'Calendar' && <TextButton label="Block days" onPress={() => navigate('BlockForm', {})} />}
      <AddButton label="Add trip" onPress={addTrip} />
    </Inline>
  );
  return (
    <TabScreen fixed title="Trips" action={actions}>
      <Segmented options={['List', 'Calendar']} value={view} onChange={(to) => setFilters({ ...filters, view: to })} />
      {view === 'List' && hasTrips && <TripFilterBar />}
      {view === 'List' ? <TripList {...filters} empty={empty} /> : <Calendar />}
    </TabScreen>
  );
}
