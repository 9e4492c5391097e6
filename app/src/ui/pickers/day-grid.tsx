import { chunks } from '@fleet/core/collections';
import { addDays, type Day, type Month, monthOf, type Period, weekdayOf } from '@fleet/core/time/days';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../data/hooks';
import { Tappable } from '../buttons';
import { useFormat } from '../format';
import { Card, Inline } from '../layout';
import { fillOf } from '../style-for';
import { Text } from '../text';
import { size, useTheme } from '../theme';
import { Stepper } from './grid';
import { MonthGrid, stepped } from './month-picker';

interface Props {
  selected: Period | undefined;
  onPick(day: Day): void;
  /** Marks the days on which a car is taken. */
  isBooked?(day: Day): boolean;
}

// Hermes cannot tell on which day a locale's week starts.
const startsOnSunday = (): boolean =>
  /-(US|CA|MX|BR|JP|KR|IL|IN|PH|ZA)\b/.test(new Intl.NumberFormat().resolvedOptions().locale);

function weeksOf(month: Month): Day[][] {
  const first = `${month}-01`;
  const lead = (weekdayOf(first) + (startsOnSunday() ? 0 : 6)) % 7;
  // Always six weeks, so that the arrows stay under the thumb from month to month.
  return chunks(
    Array.from({ length: 42 }, (_, at) => addDays(first, at - lead)),
    7,
  );
}

export function DayGrid({ selected, onPick, isBooked }: Props): ReactNode {
  const format = useFormat();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(selected?.from ?? today));
  const [isChoosingMonth, setChoosingMonth] = useState(false);

  function jump(to: Month): void {
    setMonth(to);
    setChoosingMonth(false);
  }

  if (isChoosingMonth) return <MonthGrid month={month} onChange={jump} />;
  const weeks = weeksOf(month);
  return (
    <>
      <Stepper
        title={format.month(month)}
        unit="month"
        onStep={(by) => setMonth(stepped(month, by))}
        onPressTitle={() => setChoosingMonth(true)}
      />
      <Card gap={0} style={styles.grid}>
        <Inline aria-hidden gap={0} style={styles.weekdays}>
          {weeks[0]?.map((day) => (
            <Text key={day} variant="caption" align="center" style={styles.weekday}>
              {format.date(day, { weekday: 'narrow' })}
            </Text>
          ))}
        </Inline>
        {weeks.map((week) => (
          <Inline key={week[0]} gap={0}>
            {week.map((day) =>
              monthOf(day) === month ? (
                <DayCell key={day} {...{ day, today, selected, onPick, isBooked }} />
              ) : (
                <View key={day} style={styles.cell} />
              ),
            )}
          </Inline>
        ))}
      </Card>
    </>
  );
}

function DayCell({ day, today, selected, onPick, isBooked }: Props & { day: Day; today: Day }): ReactNode {
  const theme = useTheme();
  const isEnd = day === selected?.from || day === selected?.to;
  const isWithin = selected !== undefined && day >= selected.from && day <= selected.to;
  const booked = isBooked?.(day);
  return (
    <Tappable
      role="radio"
      aria-label={useFormat().fullDay(day) + (booked ? ', booked' : '')}
      aria-checked={isWithin}
      onPress={() => onPick(day)}
      style={[styles.cell, isWithin && fillOf(isEnd ? theme.accent : theme.tint.accent)]}
    >
      <Text
        variant={day === today ? 'heading' : 'body'}
        color={isEnd ? 'card' : day === today ? 'accent' : 'ink'}
        maxFontSizeMultiplier={1.5}
      >
        {Number(day.slice(8))}
      </Text>
      {booked && <View style={[styles.mark, fillOf(isEnd ? theme.card : theme.info)]} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  grid: { padding: 6 },
  weekdays: { paddingVertical: 6 },
  weekday: { flex: 1 },
  cell: { flex: 1, minWidth: 0, minHeight: size.touch, alignItems: 'center', borderRadius: 12 },
  mark: { position: 'absolute', bottom: 5, width: 16, height: 3, borderRadius: 2 },
});
