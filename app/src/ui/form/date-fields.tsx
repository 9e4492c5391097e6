import type { Day, Period } from '@fleet/core/time/days';
import { dayOf, type LocalTime, toInstant, toLocal } from '@fleet/core/time/zones';
import { type ReactNode, useState } from 'react';
import { type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useAccount } from '../../data/hooks';
import { TextButton } from '../buttons';
import { useFormat } from '../format';
import { Inline } from '../layout';
import { DaySheet, PeriodSheet, TimeSheet } from '../pickers/date-sheets';
import { ValueRow } from '../row';
import { type FieldProps, LabelledRow, WithError } from './field';

export function DayRow({
  label,
  value,
  ...changes
}: {
  label: string;
  value: Day | null;
  onChange(day: Day): void;
  onClear?(): void;
}): ReactNode {
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ValueRow
        label={label}
        value={value ? format.nearDay(value) : 'Not set'}
        isUnset={!value}
        onPress={() => setOpen(true)}
      />
      {isOpen && <DaySheet title={label} value={value} onClose={() => setOpen(false)} {...changes} />}
    </>
  );
}

export function DayField<Values extends FieldValues>({
  control,
  name,
  label,
  optional,
}: FieldProps<Values> & { optional?: boolean }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <WithError error={fieldState.error}>
      <DayRow
        label={label}
        value={field.value}
        onChange={field.onChange}
        onClear={optional ? () => field.onChange(null) : undefined}
      />
    </WithError>
  );
}

/** One day or a span, held in two fields. */
export function PeriodField<Values extends FieldValues>({
  control,
  name,
  endName,
  label,
}: FieldProps<Values> & { endName: FieldPath<Values> }): ReactNode {
  const format = useFormat();
  const start = useController({ control, name });
  const end = useController({ control, name: endName });
  const [isOpen, setOpen] = useState(false);
  const period: Period = { from: start.field.value, to: end.field.value ?? start.field.value };

  function change({ from, to }: Period): void {
    start.field.onChange(from);
    end.field.onChange(to);
  }

  return (
    <WithError error={start.fieldState.error ?? end.fieldState.error}>
      <ValueRow
        label={label}
        value={period.from === period.to ? format.nearDay(period.from) : format.period(period)}
        onPress={() => setOpen(true)}
      />
      {isOpen && <PeriodSheet title={label} value={period} onChange={change} onClose={() => setOpen(false)} />}
    </WithError>
  );
}

interface InstantProps {
  isBooked?(day: Day): boolean;
  onMove?(from: LocalTime, to: LocalTime): void;
}

/** An instant, picked as a date and a time in the account's zone. */
export function InstantField<Values extends FieldValues>({
  control,
  name,
  label,
  isBooked,
  onMove,
}: FieldProps<Values> & InstantProps): ReactNode {
  const format = useFormat();
  const { timezone } = useAccount();
  const { field, fieldState } = useController({ control, name });
  const [picking, setPicking] = useState<'date' | 'time'>();
  const local = toLocal(field.value, timezone);
  const sheet = { title: `${label} ${picking}`, onClose: () => setPicking(undefined) };

  function change(to: LocalTime): void {
    field.onChange(toInstant(to, timezone));
    onMove?.(local, to);
  }

  return (
    <WithError error={fieldState.error}>
      <LabelledRow label={label}>
        <Inline gap={16} wrap>
          <TextButton label={format.nearDay(local)} hint={`(${label} date)`} onPress={() => setPicking('date')} />
          <TextButton label={format.time(local)} hint={`(${label} time)`} onPress={() => setPicking('time')} />
        </Inline>
      </LabelledRow>
      {picking === 'date' && (
        <DaySheet
          {...sheet}
          value={dayOf(local)}
          isBooked={isBooked}
          onChange={(day) => change(day + local.slice(10))}
        />
      )}
      {picking === 'time' && <TimeSheet {...sheet} value={local} onChange={change} />}
    </WithError>
  );
}
