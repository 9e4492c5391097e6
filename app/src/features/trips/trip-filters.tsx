import type { Trip, TripState } from '@fleet/core/trips/trip';
import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useUiState } from '../../shell/ui-state';
import { Chip } from '../../ui/buttons';
import { optionsOf } from '../../ui/form/choice-fields';
import { Inline } from '../../ui/layout';
import { FilterChip } from '../../ui/pickers/filter-chip';
import { SearchBox } from '../../ui/search';
import { useCarOptions } from '../vehicles/car-options';
import { stateBadges } from './trip-names';

export interface TripFilters {
  /** Null finds the Unassigned trips. */
  vehicleId?: string | null;
  source?: Trip['source'];
  state?: TripState;
  search?: string;
}

const sources = optionsOf({ platform: 'Platform', private: 'Private' });
const states = optionsOf(stateBadges);

/** Opens the Trips tab with these filters. */
export function useShowTrips(): (filters: TripFilters) => void {
  const { navigate } = useNavigation();
  const [, setFilters] = useUiState('tripFilters');
  return (filters) => {
    setFilters(filters);
    navigate('Tabs', { screen: 'Trips' }, { pop: true });
  };
}

export function TripFilterBar(): ReactNode {
  const [filters, setFilters] = useUiState('tripFilters');
  const cars = [{ value: null, label: 'Unassigned' }, ...useCarOptions()];
  const change = (changed: TripFilters): void => setFilters({ ...filters, ...changed });
  const isSearching = filters.search !== undefined;
  return (
    <>
      <Inline wrap>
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
      </Inline>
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
