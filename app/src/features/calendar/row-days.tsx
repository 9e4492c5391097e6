import { positionOf } from '@fleet/core/availability/spans';
import { type Day, dayFromNumber } from '@fleet/core/time/days';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';
import { useAccount } from '../../data/hooks';
import { usualTimesFrom } from '../availability/use-holds';
import { GRID_WIDTH, positionAt, type Range, ROW_HEIGHT, xOf } from './geometry';
import { SpanBar } from './span-bar';
import type { CalendarRow } from './use-calendar-rows';

interface Props {
  row: CalendarRow;
  top: number;
  days: Range;
  restingX: number;
}

/** A phone draws a bordered view as a bitmap, so a span longer than this is cut to the days drawn. */
const WIDEST_BAR = 1000;

export const RowDays = memo(function RowDays({ row, top, days, restingX }: Props): ReactNode {
  const [from, until] = [dayFromNumber(days.start), dayFromNumber(days.end)];
  const spans = row.spans().filter(({ start, end }) => end > from && start < until);
  return (
    <View style={[styles.row, { top }]}>
      {row.car && <FreeDays row={row} />}
      {spans.map((span) => {
        let [left, right] = [xOf(positionOf(span.start)), xOf(positionOf(span.end))];
        if (right - left > WIDEST_BAR)
          [left, right] = [Math.max(left, xOf(days.start)), Math.min(right, xOf(days.end))];
        const hidden = left < restingX && restingX < right ? restingX - left : 0;
        return <SpanBar key={span.record.id} span={span} left={left} width={right - left} hidden={hidden} />;
      })}
    </View>
  );
});

/** One target under the whole row, rather than one a day. A screen reader reaches free days through Free cars. */
const FreeDays = memo(function FreeDays({ row }: { row: CalendarRow }): ReactNode {
  const { navigate } = useNavigation();
  const { timezone } = useAccount();
  const ref = useRef<View>(null);
  const vehicleId = row.car?.id;

  const withDay =
    (act: (day: Day) => void) =>
    ({ nativeEvent: { pageX } }: GestureResponderEvent): void =>
      ref.current?.measureInWindow((left) => act(dayFromNumber(Math.floor(positionAt(pageX - left)))));
  const book = (day: Day): void =>
    navigate('TripForm', { defaults: { vehicleId, ...usualTimesFrom(day, timezone, row.spans()) } });
  const block = (day: Day): void => navigate('BlockForm', { defaults: { vehicleId, startDate: day, endDate: day } });

  return (
    <Pressable
      ref={ref}
      aria-hidden
      tabIndex={-1}
      onPress={withDay(book)}
      onLongPress={withDay(block)}
      style={StyleSheet.absoluteFill}
    />
  );
});

const styles = StyleSheet.create({ row: { position: 'absolute', width: GRID_WIDTH, height: ROW_HEIGHT } });
