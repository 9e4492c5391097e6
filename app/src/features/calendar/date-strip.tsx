import { dayFromNumber, dayNumber } from '@fleet/core/time/days';
import { memo, type ReactNode, useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useToday } from '../../data/hooks';
import { useFormat } from '../../ui/format';
import { edgeOf, fillOf } from '../../ui/style-for';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { DAY_WIDTH, GRID_WIDTH, NAME_WIDTH, xOf } from './geometry';
import { useDrawnDays, type Viewport } from './use-viewport';

export function DateStrip({ viewport }: { viewport: Viewport }): ReactNode {
  const { scrollX } = viewport;
  const following = useMemo(() => ({ transform: [{ translateX: Animated.multiply(scrollX, -1) }] }), [scrollX]);
  return (
    <View aria-hidden style={[styles.strip, edgeOf(useTheme().line)]}>
      <View style={styles.opening}>
        <Animated.View style={[styles.dates, following]}>
          <DateLabels viewport={viewport} />
        </Animated.View>
      </View>
    </View>
  );
}

function DateLabels({ viewport }: { viewport: Viewport }): ReactNode {
  const today = dayNumber(useToday());
  return useDrawnDays(viewport).map(({ slot, day }) => <DateLabel key={slot} number={day} isToday={day === today} />);
}

const DateLabel = memo(function DateLabel({ number, isToday }: { number: number; isToday: boolean }): ReactNode {
  const format = useFormat();
  const theme = useTheme();
  const day = dayFromNumber(number);
  const date = Number(day.slice(8));
  return (
    <View style={[styles.day, { left: xOf(number) }]}>
      <Text variant="label" color={date === 1 ? 'accent' : 'muted'} allowFontScaling={false} style={styles.weekday}>
        {format.date(day, date === 1 ? { month: 'short' } : { weekday: 'narrow' })}
      </Text>
      <Text
        variant="label"
        color={isToday ? 'card' : 'ink'}
        align="center"
        allowFontScaling={false}
        style={[styles.date, isToday && [styles.today, fillOf(theme.accent)]]}
      >
        {date}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { paddingLeft: NAME_WIDTH, borderBottomWidth: 1 },
  opening: { height: 55, overflow: 'hidden' },
  dates: { width: GRID_WIDTH, flex: 1 },
  day: { position: 'absolute', top: 8, width: DAY_WIDTH, alignItems: 'center' },
  weekday: { fontSize: 11, lineHeight: 15, fontWeight: '500' },
  date: { fontSize: 13, lineHeight: 26, width: 26 },
  today: { borderRadius: 13, overflow: 'hidden' },
});
