import { type Day, dayFromNumber } from '@fleet/core/time/days';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';
import { useAccount } from '../../data/hooks';
import { usualTimesFrom } from '../availability/use-holds';
import { GRID_WIDTH, positionAt, ROW_HEIGHT } from './geometry';
import { SpanBar } from './span-bar';
import type { CalendarRow } from './use-calendar-rows';
import { useRenderRange, type Viewport } from './use-viewport';

export interface RowProps {
  row: CalendarRow;
  top: number;
  viewport: Viewport;
}

export const RowDays = memo(function RowDays({ row, top, viewport }: RowProps): ReactNode {
  const spans = useRenderRange(viewport, ({ firstDay, endDay }) =>
    row.spans().filter(({ from, to }) => to > firstDay && from < endDay),
  );
  return (
    <View style={[styles.row, { top }]}>
      {row.car && <FreeDays row={row} />}
      {spans.map((span) => (
        <SpanBar key={span.record.id} span={span} viewport={viewport} />
      ))}
    </View>
  );
});

/** One target under the whole row, rather than one a day. A screen reader reaches free days through Free cars. */
const FreeDays = memo(function FreeDays({ row }: Pick<RowProps, 'row'>): ReactNode {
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
