import type { Day, Period } from '@fleet/core/time/days';
import { dayOf, type LocalTime } from '@fleet/core/time/zones';
import { type ReactNode, useState } from 'react';
import { Button } from '../buttons';
import { useFormat } from '../format';
import { Sheet, type SheetProps } from '../sheet';
import { Text } from '../text';
import { DayGrid } from './day-grid';
import { ChoiceGrid } from './grid';

interface Picking<Value> extends SheetProps {
  value: Value;
  onChange(value: Value): void;
}

interface DaySheetProps extends SheetProps {
  value: Day | null;
  onChange(day: Day): void;
  /** Offers "No date". */
  onClear?(): void;
  isBooked?(day: Day): boolean;
}

export function DaySheet({ value, onChange, onClear, isBooked, ...sheet }: DaySheetProps): ReactNode {
  function pick(day: Day | null): void {
    sheet.onClose();
    if (day) onChange(day);
    else onClear?.();
  }

  return (
    <Sheet {...sheet}>
      <DayGrid selected={value ? { from: value, to: value } : undefined} onPick={pick} isBooked={isBooked} />
      {isBooked && (
        <Text variant="caption" align="center">
          The car is booked on the underlined days.
        </Text>
      )}
      {onClear && value ? <Button kind="neutral" label="No date" onPress={() => pick(null)} /> : null}
    </Sheet>
  );
}

/** The first tap picks a day, and a second on a later day makes it a span. */
export function PeriodSheet({ value, onChange, ...sheet }: Picking<Period>): ReactNode {
  const [start, setStart] = useState<Day>();

  function pick(day: Day): void {
    const endsSpan = start !== undefined && day > start;
    onChange({ from: endsSpan ? start : day, to: day });
    setStart(endsSpan ? undefined : day);
  }

  return (
    <Sheet {...sheet}>
      <DayGrid selected={value} onPick={pick} />
      <Text variant="caption" align="center">
        {start ? 'For a span, now tap its last day.' : 'Tap a day, or the first day of a span.'}
      </Text>
      <Button label={`Use ${useFormat().period(value)}`} onPress={sheet.onClose} />
    </Sheet>
  );
}

const twoDigitSteps = (count: number, step: number): string[] =>
  Array.from({ length: count }, (_, at) => String(at * step).padStart(2, '0'));

export function TimeSheet({ value, onChange, ...sheet }: Picking<LocalTime>): ReactNode {
  const format = useFormat();
  const [hour = '', minute = ''] = value.slice(11).split(':');
  const at = (hours: string, minutes: string): LocalTime => `${dayOf(value)}T${hours}:${minutes}`;
  const hours = twoDigitSteps(24, 1).map((each) => ({
    value: each,
    label: format.date(at(each, '00'), { hour: 'numeric' }),
  }));
  const minutes = twoDigitSteps(12, 5).map((each) => ({ value: each, label: `:${each}` }));
  return (
    <Sheet {...sheet}>
      <ChoiceGrid options={hours} columns={4} value={hour} onChange={(chosen) => onChange(at(chosen, minute))} />
      <ChoiceGrid options={minutes} columns={6} value={minute} onChange={(chosen) => onChange(at(hour, chosen))} />
      <Button label={`Use ${format.time(value)}`} onPress={sheet.onClose} />
    </Sheet>
  );
}
