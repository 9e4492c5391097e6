import type { Cents } from '@fleet/core/money/cents';
import type { Month } from '@fleet/core/time/days';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from './buttons';
import { useFormat } from './format';
import { Inline } from './layout';
import { Text } from './text';
import { useTheme } from './theme';

const HEIGHT = 76;

/** One bar a month. A loss hangs below the line. */
export function BarChart({
  bars,
  onPress,
}: {
  bars: { month: Month; amount: Cents }[];
  onPress(month: Month): void;
}): ReactNode {
  const theme = useTheme();
  const format = useFormat();
  const amounts = bars.map(({ amount }) => amount);
  const lowest = Math.min(0, ...amounts);
  const scale = HEIGHT / (Math.max(1, ...amounts) - lowest);
  return (
    <Inline gap={0}>
      {bars.map(({ month, amount }) => (
        <Tappable
          key={month}
          aria-label={`${format.date(month, { month: 'short' })}: ${format.money(amount)}`}
          onPress={() => onPress(month)}
          style={styles.column}
        >
          <View style={styles.plot}>
            <View style={[styles.zeroLine, { bottom: -lowest * scale, backgroundColor: theme.line }]} />
            <View
              style={[
                styles.bar,
                amount < 0 ? styles.loss : styles.gain,
                {
                  bottom: (Math.min(0, amount) - lowest) * scale,
                  height: Math.abs(amount) * scale,
                  backgroundColor: amount < 0 ? theme.danger : theme.accent,
                },
              ]}
            />
          </View>
          <Text variant="caption" align="center" maxFontSizeMultiplier={1.3}>
            {format.date(month, { month: 'short' })}
          </Text>
        </Tappable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, minWidth: 0, gap: 6 },
  plot: { height: HEIGHT, alignItems: 'center' },
  zeroLine: { position: 'absolute', width: '100%', height: 1 },
  bar: { position: 'absolute', width: 26 },
  gain: { borderTopLeftRadius: 5, borderTopRightRadius: 5 },
  loss: { borderBottomLeftRadius: 5, borderBottomRightRadius: 5 },
});
