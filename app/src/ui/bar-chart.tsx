import type { Cents } from '@fleet/core/money/cents';
import type { Month } from '@fleet/core/time/days';
import { type ReactNode, useState } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';
import { type BarChartRenderBarProps, BarChart as Chart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { Tappable } from './buttons';
import { useFormat } from './format';
import { Inline } from './layout';
import { Text } from './text';
import { size, useTheme } from './theme';

/** With `expenses`, the amount is income, and the two stand side by side. */
type Bar = { month: Month; amount: Cents; expenses?: Cents };

const HEIGHT = 84;
/** The chart keeps this much room around its plot, and has no setting for it. */
const INSET = { top: 18, right: 14, bottom: 34, left: 10 };
const LEAST_BAR = 2;

/** One bar a month, or a pair. A negative amount hangs below the line, and a loss is red. */
export function BarChart({ bars, onPress }: { bars: Bar[]; onPress(month: Month): void }): ReactNode {
  const format = useFormat();
  // A guess that fits a card, so that the bars need not wait for a second frame.
  const [width, setWidth] = useState(Dimensions.get('window').width - 4 * size.margin);
  const figuresOf = ({ amount, expenses }: Bar): string =>
    expenses === undefined ? format.money(amount) : `${format.money(amount)} in, ${format.money(expenses)} out`;
  return (
    <Inline gap={0} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.chart}>
      {width > 0 && <Plot bars={bars} width={width} />}
      {bars.map((bar) => (
        <Tappable
          key={bar.month}
          aria-label={`${format.date(bar.month, { month: 'short' })}: ${figuresOf(bar)}`}
          onPress={() => onPress(bar.month)}
          style={styles.column}
        >
          <Text variant="caption" align="center" maxFontSizeMultiplier={1.3}>
            {format.date(bar.month, { month: bars.length > 7 ? 'narrow' : 'short' })}
          </Text>
        </Tappable>
      ))}
    </Inline>
  );
}

/** A picture only. The columns over it take the taps, also in a month with no bar, and say the figures. */
function Plot({ bars, width }: { bars: Bar[]; width: number }): ReactNode {
  const theme = useTheme();
  const isPaired = bars.some(({ expenses }) => expenses !== undefined);
  const values = bars.flatMap(({ amount, expenses = 0 }) => [amount, expenses]);

  function renderBar({ bar, radius }: BarChartRenderBarProps<Bar>): ReactNode {
    const isExpenses = bar.seriesKey === 'expenses';
    const isLoss = isExpenses ? bar.value > (bar.raw?.amount ?? 0) : bar.value < 0;
    const height = bar.value === 0 ? 0 : Math.max(bar.height, LEAST_BAR);
    const isFirst = bar.dataIndex === 0 && !isExpenses;
    return (
      <>
        {isFirst && <Rect x={INSET.left} y={bar.baselineY} width={width} height={1} fill={theme.line} />}
        <Rect
          x={bar.x}
          y={bar.value < 0 ? bar.baselineY + 1 : bar.baselineY - height}
          width={bar.width}
          height={height}
          rx={radius}
          fill={isLoss ? theme.danger : isExpenses ? theme.faint : theme.accent}
        />
      </>
    );
  }

  return (
    <View aria-hidden style={styles.plot}>
      <Chart
        data={bars}
        xKey="month"
        yKeys={isPaired ? ['amount', 'expenses'] : ['amount']}
        yDomain={[Math.min(0, ...values), Math.max(1, ...values)]}
        width={width + INSET.left + INSET.right}
        height={HEIGHT + INSET.top + INSET.bottom}
        barWidthRatio={isPaired ? 0.88 : 0.56}
        barGapRatio={0.08}
        barRadius={3}
        renderBar={renderBar}
        theme={{ background: 'transparent', plotBackground: 'transparent' }}
        legend={false}
        showHorizontalGridLines={false}
        showXAxisLabels={false}
        showYAxisLabels={false}
        // A hidden label would still widen the inset, but an empty one does not.
        formatXLabel={() => ''}
        formatYLabel={() => ''}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: 6 },
  plot: { position: 'absolute', top: -INSET.top, left: -INSET.left, pointerEvents: 'none' },
  column: { flex: 1, minWidth: 0, paddingTop: HEIGHT + 6 },
});
