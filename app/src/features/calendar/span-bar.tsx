import type { Span } from '@fleet/core/availability/spans';
import { type Block, reasonNames } from '@fleet/core/blocks/block';
import { type Trip, tripState } from '@fleet/core/trips/trip';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow, useRecord } from '../../data/hooks';
import { Tappable } from '../../ui/buttons';
import { dotted, useFormat } from '../../ui/format';
import { Text } from '../../ui/text';
import { size, type Tone, useTheme } from '../../ui/theme';
import { useOpenHold } from '../availability/use-holds';
import { stateBadges, useTripNames } from '../trips/trip-names';
import { ROW_HEIGHT, TEXT_GROWTH } from './geometry';

interface Place {
  span: Span;
  left: number;
  width: number;
  /** How much of it lies under the names. The text starts after that. */
  hidden: number;
}

const NARROWEST = 8;
const ROOM_FOR_TEXT = 28;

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

interface Look {
  text: string;
  /** What a screen reader says after the text. */
  details: string;
  tone: Tone;
  /** Faded from the booked colour, so that it cannot be taken for a block. */
  isPast?: boolean;
}

function Bar({ span, left, width, hidden, text, details, tone, isPast }: Place & Look): ReactNode {
  const theme = useTheme();
  const open = useOpenHold();
  const height = ROW_HEIGHT / span.lanes;
  const reach = Math.max(0, size.touch - width) / 2;
  const colors = isPast
    ? { backgroundColor: theme.tint.info, borderColor: theme.card }
    : { backgroundColor: theme.tint[tone], borderColor: theme[tone] };
  return (
    <Tappable
      aria-label={`${text}, ${details}`}
      hitSlop={{ left: reach, right: reach }}
      onPress={() => open(span)}
      style={[styles.target, { left, top: span.lane * height, width: Math.max(width, NARROWEST), height }]}
    >
      <View style={[styles.bar, colors]}>
        {width - hidden >= ROOM_FOR_TEXT && (
          <Text
            variant="label"
            color={tone}
            numberOfLines={1}
            maxFontSizeMultiplier={TEXT_GROWTH}
            style={{ marginLeft: hidden + 6 }}
          >
            {text}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', minWidth: 0, minHeight: 0 },
  bar: { height: '86%', maxHeight: 34, borderRadius: 9, borderWidth: 1, justifyContent: 'center' },
});
