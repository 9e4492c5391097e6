import { type Block, reasonNames } from '@fleet/core/blocks/block';
import { type Trip, tripState } from '@fleet/core/trips/trip';
import { memo, type ReactNode } from 'react';
import { useNow, useRecord } from '../../data/hooks';
import { dotted, useFormat } from '../../ui/format';
import { stateBadges, useTripNames } from '../trips/trip-names';
import { Bar, type Place } from './bar';

export const SpanBar = memo(function SpanBar(place: Place): ReactNode {
  const { kind, record } = place.span;
  return kind === 'trip' ? <TripBar trip={record} {...place} /> : <BlockBar block={record} {...place} />;
});

function TripBar({ trip, ...place }: Place & { trip: Trip }): ReactNode {
  const format = useFormat();
  const { car, guest, source } = useTripNames(trip);
  const state = tripState(trip, useNow());
  const { label, tone } = stateBadges[state];
  const times = `${format.dayAndTime(trip.pickupLocal)} to ${format.dayAndTime(trip.returnLocal)}`;
  return (
    <Bar
      text={dotted(guest, trip.source === 'private' && trip.guestId && source)}
      details={`${car}, ${times}, ${label}`}
      tone={trip.vehicleId ? tone : 'warning'}
      isPast={state === 'completed' && trip.vehicleId !== null}
      {...place}
    />
  );
}

function BlockBar({ block, ...place }: Place & { block: Block }): ReactNode {
  const reason = reasonNames[block.reason];
  const days = useFormat().period({ from: block.startDate, to: block.endDate });
  const car = useRecord('vehicles', block.vehicleId)?.name;
  return <Bar text={reason} details={`${car}, ${days}, Blocked`} tone="muted" {...place} />;
}
