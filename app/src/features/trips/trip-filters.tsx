import { memoized } from '@fleet/core/collections';
import type { Books } from '@fleet/core/records/books';
import type { Trip, TripState } from '@fleet/core/trips/trip';
import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useRecords } from '../../data/hooks';
import { useUiState, useUiStateSetter } from '../../shell/ui-state';
import { Chip } from '../../ui/buttons';
import { optionsOf } from '../../ui/form/choice-fields';
import { FilterChip } from '../../ui/pickers/filter-chip';
import { SearchBox } from '../../ui/search';
import { size } from '../../ui/theme';
import { useCarOptions } from '../vehicles/car-options';
import { stateBadges } from './trip-names';

export interface TripFilters {
  /** Null finds the Unassigned trips. */
  vehicleId?: string | null;
  /** A platform's name, or `Private`. */
  source?: string;
  state?: TripState;
  search?: string;
  /** The calendar shows every trip; the filters wait for the list. */
  view?: 'List' | 'Calendar';
}

export const sourceOf = (trip: Trip): string => trip.platformName ?? 'Private';

const sourcesIn = memoized((trips: Books['trips']) => {
  const names = new Set(['Private']);
  for (const trip of trips.values()) names.add(sourceOf(trip));
  return [...names].sort().map((name) => ({ value: name, label: name }));
});
const states = optionsOf(stateBadges);

/** Opens the Trips tab with these filters. */
export function useShowTrips(): (filters: TripFilters) => void {
  const { navigate } = useNavigation();
  const setFilters = useUiStateSetter('tripFilters');
  return (filters) => {
    setFilters(filters);
    navigate('Tabs', { screen: 'Trips' }, { pop: true });
  };
}

export function TripFilterBar(): ReactNode {
  const [filters, setFilters] = useUiState('tripFilters');
  const cars = [{ value: null, label: 'Unassigned' }, ...useCarOptions()];
  const sources = sourcesIn(useRecords('trips'));
  const change = (changed: TripFilters): void => setFilters({ ...filters, ...changed });
  const isSearching = filters.search !== undefined;
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        <Chip
          iconOnly
          icon={Search}
          label="Search"
          selected={isSearching}
          onPress={() => change({ search: isSearching ? undefined : '' })}
        />
        <FilterChip
          label="All cars"
          anyLabel="All cars"
          options={cars}
          value={filters.vehicleId}
          onChange={(vehicleId) => change({ vehicleId })}
        />
        <FilterChip
          label="Source"
          anyLabel="Any source"
          options={sources}
          value={filters.source}
          onChange={(source) => change({ source })}
        />
        <FilterChip
          label="State"
          anyLabel="Any state"
          options={states}
          value={filters.state}
          onChange={(state) => change({ state })}
        />
      </ScrollView>
      {isSearching && (
        <SearchBox
          autoFocus
          label="Guest, car, reservation or note"
          value={filters.search ?? ''}
          onChange={(search) => change({ search })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the screen's edge, which shows that there are more.
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -size.margin },
  chips: { gap: 8, paddingHorizontal: size.margin },
});
