import { positionOf } from '@fleet/core/availability/spans';
import { toLocal } from '@fleet/core/time/zones';
import { memo, type ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useAccount, useNow } from '../../data/hooks';
import { size, useTheme } from '../../ui/theme';
import { DateStrip } from './date-strip';
import { GRID_WIDTH, NAME_WIDTH, numbersIn, type Range, ROW_HEIGHT, xOf } from './geometry';
import { RowDays } from './row-days';
import { RowName } from './row-name';
import type { CalendarRow } from './use-calendar-rows';
import type { Viewport } from './use-viewport';

/** Cars down, days across. The names lie outside the sideways scroll and the dates outside both, which pins them. */
export function Grid({ rows, viewport }: { rows: CalendarRow[]; viewport: Viewport }): ReactNode {
  const { days, restingX } = viewport;
  const { start, end } = viewport.rows;
  const drawn = rows.slice(start, end).map((row, at) => ({ row, top: (start + at) * ROW_HEIGHT }));
  const height = rows.length * ROW_HEIGHT;
  return (
    <View style={[styles.card, { backgroundColor: useTheme().card }]}>
      <DateStrip days={days} scrollX={viewport.scrollX} />
      <ScrollView role="group" aria-label="Cars" scrollEventThrottle={16} {...viewport.down}>
        <View style={{ height }}>
          {drawn.map(({ row, top }) => (
            <RowName key={row.key} car={row.car} top={top} />
          ))}
          <Animated.ScrollView
            horizontal
            role="group"
            aria-label="Days"
            tabIndex={0}
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={1}
            style={styles.days}
            {...viewport.across}
          >
            <View style={{ width: GRID_WIDTH, height }}>
              <DayLines days={days} />
              {drawn.map(({ row, top }) => (
                <RowDays key={row.key} row={row} top={top} days={days} restingX={restingX} />
              ))}
            </View>
          </Animated.ScrollView>
        </View>
      </ScrollView>
    </View>
  );
}

const DayLines = memo(function DayLines({ days }: { days: Range }): ReactNode {
  const now = positionOf(toLocal(useNow(), useAccount().timezone));
  return (
    <>
      {numbersIn(days).map((day) => (
        <DayLine key={day} day={day} />
      ))}
      <View style={[styles.line, styles.now, { left: xOf(now), backgroundColor: useTheme().accent }]} />
    </>
  );
});

const DayLine = memo(function DayLine({ day }: { day: number }): ReactNode {
  return <View style={[styles.line, { left: xOf(day), backgroundColor: useTheme().line }]} />;
});

const styles = StyleSheet.create({
  card: { flexShrink: 1, borderRadius: size.radius, overflow: 'hidden' },
  days: { marginLeft: NAME_WIDTH },
  line: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  now: { width: 2, marginLeft: -1, opacity: 0.55 },
});
