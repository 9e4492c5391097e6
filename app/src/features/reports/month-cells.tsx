import { chunks } from '@fleet/core/collections';
import type { MonthTotals } from '@fleet/core/reports/cash-calendar';
import { type Month, monthOf } from '@fleet/core/time/days';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useToday } from '../../data/hooks';
import { Tappable } from '../../ui/buttons';
import { Money } from '../../ui/figures';
import { useFormat } from '../../ui/format';
import { Inline, Stack } from '../../ui/layout';
import { fillOf } from '../../ui/style-for';
import { Text } from '../../ui/text';
import { size, useTheme } from '../../ui/theme';

const GAP = 6;
const PADDING = 10;
/** About what each character of a month's income takes, in the widest line of its cell. */
const POINTS_PER_CHARACTER = 10;

/** Three to a row, or fewer where the amounts would not fit to the cent. */
export function MonthCells({ months, onPress }: { months: MonthTotals[]; onPress(month: Month): void }): ReactNode {
  const { money } = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const longest = Math.max(...months.flatMap(({ income, expenses }) => [money(income).length, money(expenses).length]));
  const cellWidth = longest * POINTS_PER_CHARACTER * fontScale + 2 * PADDING;
  const columns = [3, 2].find((count) => count * (cellWidth + GAP) - GAP <= width - 2 * size.margin) ?? 1;
  // The keys omit the year, so changing it updates the cells instead of remounting them.
  return (
    <Stack gap={GAP}>
      {chunks(months, columns).map((row) => (
        <Inline key={row[0]?.month.slice(-2)} gap={GAP} align="stretch">
          {row.map((totals) => (
            <MonthCell key={totals.month.slice(-2)} {...totals} onPress={() => onPress(totals.month)} />
          ))}
        </Inline>
      ))}
    </Stack>
  );
}

function MonthCell({ month, income, expenses, net, isEmpty, onPress }: MonthTotals & { onPress(): void }): ReactNode {
  const format = useFormat();
  const isNow = month === monthOf(useToday());
  return (
    <Tappable onPress={onPress} style={[styles.cell, fillOf(useTheme().card)]}>
      <Text variant="caption" color={isNow ? 'accent' : 'muted'}>
        {format.date(month, { month: 'short' })}
        {isNow && ' · now'}
      </Text>
      <Money amount={net} color={isEmpty ? 'muted' : undefined} />
      <Text variant="caption">
        {isEmpty ? 'No activity' : `${format.money(income)} in\n${format.money(expenses)} out`}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, justifyContent: 'flex-start', gap: 1, padding: PADDING, borderRadius: 12 },
});
