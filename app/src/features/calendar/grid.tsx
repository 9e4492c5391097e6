import { positionOf } from '@fleet/core/availability/spans';
import { toLocal } from '@fleet/core/time/zones';
import { type ComponentType, memo, type ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useAccount, useNow } from '../../data/hooks';
import { fillOf } from '../../ui/style-for';
import { size, useTheme } from '../../ui/theme';
import { DateStrip } from './date-strip';
import { FreeDays } from './free-days';
import { GRID_WIDTH, NAME_WIDTH, ROW_HEIGHT, xOf } from './geometry';
import { RowDays, type RowProps } from './row-days';
import { RowName } from './row-name';
import type { CalendarRow } from './use-calendar-rows';
import { useDrawnDays, useRenderRange, type Viewport } from './use-viewport';

interface Props {
  rows: CalendarRow[];
  viewport: Viewport;
}

/** Cars down, days across. The names lie outside the sideways scroll and the dates outside both, which pins them. */
export function Grid({ rows, viewport }: Props): ReactNode {
  const theme = useTheme();
  const now = positionOf(toLocal(useNow(), useAccount().timezone));
  // A search that finds no car must leave the days something to hold their place with.
  const height = Math.max(1, rows.length) * ROW_HEIGHT;
  return (
    <View style={[styles.card, fillOf(theme.card)]}>
      <DateStrip viewport={viewport} />
      <ScrollView
        role="group"
        aria-label="Cars"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={1}
        {...viewport.down}
      >
        <View style={{ height }}>
          <DrawnRows part={RowName} rows={rows} viewport={viewport} />
          <Animated.ScrollView
            horizontal
            role="group"
            aria-label="Days"
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={1}
            style={styles.days}
            {...viewport.across}
          >
            <View style={{ width: GRID_WIDTH, height }}>
              <DayLines viewport={viewport} />
              <View style={[styles.line, styles.now, fillOf(theme.accent), { left: xOf(now) }]} />
              <FreeDays rows={rows} />
              <DrawnRows part={RowDays} rows={rows} viewport={viewport} />
            </View>
          </Animated.ScrollView>
        </View>
      </ScrollView>
    </View>
  );
}

function DrawnRows({ part: Part, rows, viewport }: Props & { part: ComponentType<RowProps> }): ReactNode {
  const { first, end } = useRenderRange(viewport, ({ firstRow, endRow }) => ({ first: firstRow, end: endRow }));
  return rows
    .slice(first, end)
    .map((row, at) => <Part key={row.key} row={row} top={(first + at) * ROW_HEIGHT} viewport={viewport} />);
}

function DayLines({ viewport }: { viewport: Viewport }): ReactNode {
  return useDrawnDays(viewport).map(({ slot, day }) => <DayLine key={slot} day={day} />);
}

const DayLine = memo(function DayLine({ day }: { day: number }): ReactNode {
  return <View style={[styles.line, fillOf(useTheme().line), { left: xOf(day) }]} />;
});

const styles = StyleSheet.create({
  card: { flexShrink: 1, borderRadius: size.radius, overflow: 'hidden' },
  days: { marginLeft: NAME_WIDTH },
  line: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  now: { width: 1.5 },
});
