import { ALL_TIME, addMonths, type Month, monthOf, monthsOf } from '@fleet/core/time/days';
import { type ReactNode, useState } from 'react';
import { unbroken, useFormat } from '../format';
import { Sheet } from '../sheet';
import { ChoiceGrid, Stepper } from './grid';

interface Props {
  month: Month;
  onChange(month: Month): void;
}

/** Stays put at the ends of the dates that records may have. */
export function stepped(month: Month, by: number): Month {
  const next = addMonths(month, by);
  return next >= monthOf(ALL_TIME.from) && next <= ALL_TIME.to ? next : month;
}

export function MonthGrid({ month, onChange }: Props): ReactNode {
  const format = useFormat();
  const [january, setJanuary] = useState(`${month.slice(0, 4)}-01`);
  const options = monthsOf(january, addMonths(january, 11)).map((value) => ({
    value,
    label: format.date(value, { month: 'short' }),
    detail: format.month(value),
  }));
  return (
    <>
      <Stepper title={january.slice(0, 4)} unit="year" onStep={(by) => setJanuary(stepped(january, 12 * by))} />
      <ChoiceGrid options={options} columns={3} value={month} onChange={onChange} />
    </>
  );
}

/** Arrows for the next and previous month; the title jumps to any. With `since`, the month ends a run of several. */
export function MonthPicker({ month, since = month, onChange }: Props & { since?: Month }): ReactNode {
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const short = (end: Month): string => unbroken(format.shortMonth(end));

  function jump(to: Month): void {
    setOpen(false);
    onChange(to);
  }

  return (
    <>
      <Stepper
        title={since === month ? format.month(month) : `${short(since)} – ${short(month)}`}
        unit="month"
        onStep={(by) => onChange(stepped(month, by))}
        onPressTitle={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title="Month" onClose={() => setOpen(false)}>
          <MonthGrid month={month} onChange={jump} />
        </Sheet>
      )}
    </>
  );
}
