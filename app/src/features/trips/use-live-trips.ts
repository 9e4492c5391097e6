import { memoized } from '@fleet/core/collections';
import type { Books } from '@fleet/core/records/books';
import { tripsEndingAfter } from '@fleet/core/records/indexes';
import type { Instant } from '@fleet/core/time/zones';
import { liveTrips } from '@fleet/core/trips/schedule';
import type { Trip } from '@fleet/core/trips/trip';
import { useNow, useRecords } from '../../data/hooks';

const sharedLiveTrips = memoized((trips: Books['trips'], now: Instant) => liveTrips(tripsEndingAfter(trips, now), now));

export const useLiveTrips = (): Trip[] => sharedLiveTrips(useRecords('trips'), useNow());
