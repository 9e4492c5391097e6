import type { Books } from '@fleet/core/records/books';
import type { Trip, TripState } from '@fleet/core/trips/trip';
import { useRecord } from '../../data/hooks';
import type { BadgeProps } from '../../ui/badge';
import { useCarName } from '../vehicles/use-car-name';

export const stateBadges: Record<TripState, BadgeProps> = {
  booked: { label: 'Booked', tone: 'info' },
  in_progress: { label: 'In progress', tone: 'accent' },
  completed: { label: 'Completed', tone: 'muted' },
  cancelled: { label: 'Cancelled', tone: 'muted' },
};

export function useTripNames(trip: Trip): { car: string; guest: string; source: string } {
  const source = trip.platformName ?? 'Private';
  return {
    source,
    car: useCarName(trip.vehicleId) ?? 'Unassigned',
    guest: useRecord('guests', trip.guestId)?.name ?? trip.guestName ?? `${source} trip`,
  };
}

/** What a search finds a trip by, besides its car. */
export function wordsOfTrip(trip: Trip, guests: Books['guests']): (string | null | undefined)[] {
  return [trip.guestName, guests.get(trip.guestId ?? '')?.name, trip.externalRef, trip.notes];
}
