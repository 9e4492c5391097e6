import { groupBy, memoized, sortBy } from '@fleet/core/collections';
import { tripsEndingAfter } from '@fleet/core/records/indexes';
import { monthFromNumber, monthNumber } from '@fleet/core/time/days';
import type { Instant } from '@fleet/core/time/zones';
import { type Trip, tripState } from '@fleet/core/trips/trip';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useNow, useRecords } from '../../data/hooks';
import { TextButton } from '../../ui/buttons';
import { type Format, useFormat } from '../../ui/format';
import { idOf, List, type Section } from '../../ui/list';
import { matcherFor } from '../../ui/search';
import { sourceOf, type TripFilters } from './trip-filters';
import { TripRow } from './trip-row';

const byPickup = ({ pickupAt }: Trip): string => pickupAt;
const latestFirst = memoized((trips: Trip[]) => sortBy(trips, byPickup, 'descending'));

function placeOf(trip: Trip, now: Instant): 'Now' | 'Next' | 'Earlier' {
  if (trip.pickupAt > now) return 'Next';
  return tripState(trip, now) === 'in_progress' ? 'Now' : 'Earlier';
}

function monthSections(trips: Trip[], format: Format): Section<Trip>[] {
  const months = groupBy(trips, ({ pickupLocal }) => monthNumber(pickupLocal));
  return sortBy(months, ([month]) => month, 'descending').map(([month, ofMonth]) => ({
    title: format.month(monthFromNumber(month)),
    // A month is sorted only once the list reaches it.
    get items() {
      return latestFirst(ofMonth);
    },
  }));
}

function useTripTest({ vehicleId, source, state, search }: TripFilters): (trip: Trip) => boolean {
  const vehicles = useRecords('vehicles');
  const guests = useRecords('guests');
  const now = useNow();
  const query = useDeferredValue(search);
  return useMemo(() => {
    const matches = matcherFor(query ?? '');
    return (trip) =>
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
        ));
  }, [vehicles, guests, now, vehicleId, source, state, query]);
}

/** Opens on what is under way and ahead. The past is one tap away, latest first. */
export function TripList({ empty, ...filters }: TripFilters & { empty: ReactNode }): ReactNode {
  const trips = useRecords('trips');
  const isWanted = useTripTest(filters);
  const now = useNow();
  const format = useFormat();
  const [wantsEarlier, setWantsEarlier] = useState(false);
  // Someone looking for particular trips expects all of them.
  const showsBoth = Boolean(filters.search || filters.state) || filters.vehicleId === null;

  const sections = useMemo((): Section<Trip>[] => {
    const groups = groupBy(tripsEndingAfter(trips, now).filter(isWanted), (trip) => placeOf(trip, now));
    const current = (['Now', 'Next'] as const).flatMap((title) =>
      groups.has(title) ? [{ title, items: sortBy(groups.get(title) ?? [], byPickup) }] : [],
    );
    const all = [...trips.values()];
    const isPast = (trip: Trip): boolean => isWanted(trip) && placeOf(trip, now) === 'Earlier';
    const earlier = (): Section<Trip>[] => monthSections(all.filter(isPast), format);
    if (showsBoth || current.length === 0 || !all.some(isPast)) return [...current, ...earlier()];

    const action = (
      <TextButton
        label={wantsEarlier ? 'Current trips' : 'Earlier trips'}
        onPress={() => setWantsEarlier(!wantsEarlier)}
      />
    );
    return (wantsEarlier ? earlier() : current).map((section, at) => (at === 0 ? { ...section, action } : section));
  }, [trips, isWanted, now, format, showsBoth, wantsEarlier]);

  return (
    <List sections={sections} inSight={10} keyOf={idOf} renderItem={(trip) => <TripRow trip={trip} />} empty={empty} />
  );
}
