import type { Day, Period } from '@fleet/core/time/days';
import { dayOf, type LocalTime } from '@fleet/core/time/zones';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { Button } from '../buttons';
import { useFormat } from '../format';
import { Segmented } from '../segmented';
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

/** For a choice that takes several taps. Nothing changes until the host taps Use. */
function DraftSheet<Value>({
  value,
  inWords,
  onChange,
  children,
  ...sheet
}: PropsWithChildren<Picking<Value> & { inWords: string }>): ReactNode {
  function accept(): void {
    sheet.onClose();
    onChange(value);
  }

  return (
    <Sheet {...sheet}>
      {children}
      <Button label={`Use ${inWords}`} onPress={accept} />
    </Sheet>
  );
}

const lengths = ['One day', 'Several days'] as const;
type Length = (typeof lengths)[number];

/** A span has to be asked for, so that correcting a day never makes one. */
export function PeriodSheet({ value, ...sheet }: Picking<Period>): ReactNode {
  const [draft, setDraft] = useState(value);
  const [length, setLength] = useState<Length>(value.from === value.to ? 'One day' : 'Several days');
  const [start, setStart] = useState<Day>();
  const nextTap = start ? 'Now tap the last day.' : 'Tap the first day, then the last.';

  function pick(day: Day): void {
    const endsSpan = length === 'Several days' && start !== undefined && day > start;
    setDraft({ from: endsSpan ? start : day, to: day });
    setStart(endsSpan ? undefined : day);
  }

  function changeLength(to: Length): void {
    setLength(to);
    if (to === 'One day') setDraft({ from: draft.from, to: draft.from });
  }

  return (
    <DraftSheet {...sheet} value={draft} inWords={useFormat().period(draft)}>
      <Segmented options={lengths} value={length} onChange={changeLength} />
      <DayGrid selected={draft} onPick={pick} />
      <Text variant="caption" align="center">
        {length === 'One day' ? 'Tap a day.' : nextTap}
      </Text>
    </DraftSheet>
  );
}

const twoDigitSteps = (count: number, step: number): string[] =>
  Array.from({ length: count }, (_, at) => String(at * step).padStart(2, '0'));

export function TimeSheet({ value, ...sheet }: Picking<LocalTime>): ReactNode {
  const format = useFormat();
  const [draft, setDraft] = useState(value);
  const [hour = '', minute = ''] = draft.slice(11).split(':');
  const at = (hours: string, minutes: string): LocalTime => `${dayOf(value)}T${hours}:${minutes}`;
  const hours = twoDigitSteps(24, 1).map((each) => ({
    value: each,
    label: format.date(at(each, '00'), { hour: 'numeric' }),
  }));
  const minutes = twoDigitSteps(12, 5).map((each) => ({ value: each, label: `:${each}` }));
  return (
    <DraftSheet {...sheet} value={draft} inWords={format.time(draft)}>
      <ChoiceGrid options={hours} columns={4} value={hour} onChange={(chosen) => setDraft(at(chosen, minute))} />
      <ChoiceGrid options={minutes} columns={6} value={minute} onChange={(chosen) => setDraft(at(hour, chosen))} />
    </DraftSheet>
  );
}
