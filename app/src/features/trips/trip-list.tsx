import { groupBy, memoized, sortBy } from '@fleet/core/collections';
import { tripsEndingAfter } from '@fleet/core/records/indexes';
import { monthFromNumber, monthNumber } from '@fleet/core/time/days';
import type { Instant } from '@fleet/core/time/zones';
import { isPast, liveTrips, tripsAhead } from '@fleet/core/trips/schedule';
import { type Trip, tripState } from '@fleet/core/trips/trip';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { useNow, useRecords } from '../../data/hooks';
import { TextButton } from '../../ui/buttons';
import { type Format, useFormat } from '../../ui/format';
import { idOf, List, type Section } from '../../ui/list';
import { LONG_LIST, matcherFor } from '../../ui/search';
import { findCarName } from '../vehicles/use-car-name';
import { sourceOf, type TripFilters, useShowTrips } from './trip-filters';
import { wordsOfTrip } from './trip-names';
import { TripRow } from './trip-row';

/** Ends a "Now" that was cut short, so that "Next" stays in sight. */
interface SeeAll {
  id: 'see all';
  count: number;
}

const LIVE_SHOWN = 4;

const latestFirst = memoized((trips: Trip[]) => sortBy(trips, ({ pickupAt }) => pickupAt, 'descending'));

function currentSections(trips: Trip[], now: Instant, isWhole: boolean, format: Format): Section<Trip | SeeAll>[] {
  const live = liveTrips(trips, now);
  const { booked, cancelled } = tripsAhead(trips, now);
  const isCut = !isWhole && live.length >= LONG_LIST && booked.length > 0;
  const seeAll: SeeAll = { id: 'see all', count: live.length };
  return Object.entries({ Now: live, Next: booked, Cancelled: cancelled })
    .filter(([, items]) => items.length > 0)
    .map(([title, items]) => ({
      title: format.titleWithCount(title, items.length),
      items: items === live && isCut ? [...live.slice(0, LIVE_SHOWN), seeAll] : items,
    }));
}

function monthSections(trips: Trip[], format: Format): Section<Trip>[] {
  const months = groupBy(trips, ({ pickupLocal }) => monthNumber(pickupLocal));
  return sortBy(months, ([month]) => month, 'descending').map(([month, ofMonth]) => ({
    title: format.titleWithCount(format.month(monthFromNumber(month)), ofMonth.length),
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
      (!query || matches(findCarName(vehicles, trip.vehicleId), ...wordsOfTrip(trip, guests)));
  }, [vehicles, guests, now, vehicleId, source, state, query]);
}

/** Opens on what is under way and ahead. The past is one tap away, latest first. */
export function TripList({ empty, ...filters }: TripFilters & { empty: ReactNode }): ReactNode {
  const trips = useRecords('trips');
  const isWanted = useTripTest(filters);
  const now = useNow();
  const format = useFormat();
  const showTrips = useShowTrips();
  const [wantsEarlier, setWantsEarlier] = useState(false);
  // Someone looking for particular trips expects all of them.
  const showsBoth = Boolean(filters.search || filters.state) || filters.vehicleId === null;

  const sections = useMemo((): Section<Trip | SeeAll>[] => {
    const current = currentSections(tripsEndingAfter(trips, now).filter(isWanted), now, showsBoth, format);
    const all = trips.values();
    const isEarlier = (trip: Trip): boolean => isWanted(trip) && isPast(trip, now);
    const earlier = (): Section<Trip>[] => monthSections(all.filter(isEarlier), format);
    if (showsBoth || current.length === 0 || !all.some(isEarlier)) return [...current, ...earlier()];

    const action = (
      <TextButton
        label={wantsEarlier ? 'Current trips' : 'Earlier trips'}
        onPress={() => setWantsEarlier(!wantsEarlier)}
      />
    );
    return (wantsEarlier ? earlier() : current).map((section, at) => (at === 0 ? { ...section, action } : section));
  }, [trips, isWanted, now, format, showsBoth, wantsEarlier]);

  const renderLine = (line: Trip | SeeAll): ReactNode =>
    'count' in line ? (
      <TextButton
        label={`See all ${format.number(line.count)} on the road`}
        onPress={() => showTrips({ ...filters, state: 'in_progress' })}
      />
    ) : (
      <TripRow trip={line} />
    );
  return <List sections={sections} inSight={10} keyOf={idOf} renderItem={renderLine} empty={empty} />;
}
