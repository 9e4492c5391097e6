import { type Block, reasonNames } from '@fleet/core/blocks/block';
import { type Trip, tripState } from '@fleet/core/trips/trip';
import { memo, type ReactNode } from 'react';
import { useNow } from '../../data/hooks';
import { dotted, useFormat } from '../../ui/format';
import { stateBadges, useTripNames } from '../trips/trip-names';
import { useCarName } from '../vehicles/use-car-name';
import { Bar, type SpanProps } from './bar';

export const SpanBar = memo(function SpanBar(spanProps: SpanProps): ReactNode {
  const { kind, record } = spanProps.span;
  return kind === 'trip' ? <TripBar trip={record} {...spanProps} /> : <BlockBar block={record} {...spanProps} />;
});

function TripBar({ trip, ...spanProps }: SpanProps & { trip: Trip }): ReactNode {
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
      {...spanProps}
    />
  );
}

function BlockBar({ block, ...spanProps }: SpanProps & { block: Block }): ReactNode {
  const reason = reasonNames[block.reason];
  const days = useFormat().period({ from: block.startDate, to: block.endDate });
  const car = useCarName(block.vehicleId);
  return <Bar text={reason} details={`${car}, ${days}, Blocked`} tone="muted" {...spanProps} />;
}
