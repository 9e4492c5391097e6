import { groupBy, sortBy } from '@fleet/core/collections';
import { monthOf } from '@fleet/core/time/days';
import { type Trip, tripState } from '@fleet/core/trips/trip';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useNow, useRecords } from '../../data/hooks';
import { TextButton } from '../../ui/buttons';
import { useFormat } from '../../ui/format';
import { idOf, List, type Section } from '../../ui/list';
import { matcherFor } from '../../ui/search';
import { sourceOf, type TripFilters } from './trip-filters';
import { TripRow } from './trip-row';

const byPickup = ({ pickupAt }: Trip): string => pickupAt;

function useFilteredTrips({ vehicleId, source, state, search }: TripFilters): Trip[] {
  const trips = useRecords('trips');
  const vehicles = useRecords('vehicles');
  const guests = useRecords('guests');
  const now = useNow();
  const query = useDeferredValue(search);
  return useMemo(() => {
    const matches = matcherFor(query ?? '');
    return [...trips.values()].filter(
      (trip) =>
        (vehicleId === undefined || trip.vehicleId === vehicleId) &&
        (!source || sourceOf(trip) === source) &&
        (!state || tripState(trip, now) === state) &&
        (!query ||
          matches(
            trip.guestName,
            guests.get(trip.guestId ?? '')?.name,
            vehicles.get(trip.vehicleId ?? '')?.name,
            trip.externalRef,
            trip.notes,
          )),
    );
  }, [trips, vehicles, guests, now, vehicleId, source, state, query]);
}

/** Opens on what is under way and ahead. The past is one tap away, latest first. */
export function TripList({ empty, ...filters }: TripFilters & { empty: ReactNode }): ReactNode {
  const trips = useFilteredTrips(filters);
  const now = useNow();
  const format = useFormat();
  const [wantsEarlier, setWantsEarlier] = useState(false);
  // Someone looking for particular trips expects all of them.
  const showsBoth = Boolean(filters.search || filters.state) || filters.vehicleId === null;

  const sections = useMemo((): Section<Trip>[] => {
    const groups = groupBy(trips, (trip) =>
      trip.pickupAt > now ? 'Next' : tripState(trip, now) === 'in_progress' ? 'Now' : 'Earlier',
    );
    const past = groups.get('Earlier') ?? [];
    const current = (['Now', 'Next'] as const).flatMap((title) =>
      groups.has(title) ? [{ title, items: sortBy(groups.get(title) ?? [], byPickup) }] : [],
    );
    const earlier = (): Section<Trip>[] =>
      [...groupBy(sortBy(past, byPickup, 'descending'), (trip) => monthOf(trip.pickupLocal))].map(([month, items]) => ({
        title: format.month(month),
        items,
      }));
    if (showsBoth || current.length === 0 || past.length === 0) return [...current, ...earlier()];

    const action = (
      <TextButton
        label={wantsEarlier ? 'Current trips' : 'Earlier trips'}
        onPress={() => setWantsEarlier(!wantsEarlier)}
      />
    );
    return (wantsEarlier ? earlier() : current).map((section, at) => (at === 0 ? { ...section, action } : section));
  }, [trips, now, format, showsBoth, wantsEarlier]);

  return <List sections={sections} keyOf={idOf} renderItem={(trip) => <TripRow trip={trip} />} empty={empty} />;
}
