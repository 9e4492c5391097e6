import type { DateOrder } from '@fleet/core/imports/upload';
import { Refusal } from '@fleet/core/refusal';
import { readWrittenTime } from './written-time';

/** Gathers, row by row, whether a file's dates put the day or the month first. */
export interface DateOrderClues {
  /** `fits` may rule an order out by what else the row says. */
  notice(rowNumber: number, written: string, fits?: (order: DateOrder) => boolean): void;
  /** Refuses to guess. */
  decide(): DateOrder;
}

export function dateOrderClues(): DateOrderClues {
  const impossible = new Set<DateOrder>();
  const unlikely = new Set<DateOrder>();
  let doubt: string | undefined;

  const onlyOrderOutside = (ruledOut: Set<DateOrder>): DateOrder | undefined =>
    ruledOut.size === 1 ? (ruledOut.has('day-first') ? 'month-first' : 'day-first') : undefined;

  return {
    notice(rowNumber, written, fits = () => true) {
      const dayFirst = readWrittenTime(written, 'day-first');
      const monthFirst = readWrittenTime(written, 'month-first');
      if (dayFirst === monthFirst) return;
      if (!dayFirst || !monthFirst) {
        impossible.add(dayFirst ? 'month-first' : 'day-first');
        return;
      }
      doubt ??= `Row ${rowNumber}: “${written}” could have the day or the month first.`;
      for (const order of ['day-first', 'month-first'] as const) if (!fits(order)) unlikely.add(order);
    },
    decide() {
      const order = onlyOrderOutside(impossible.size > 0 ? impossible : unlikely);
      if (!order && doubt) throw new Refusal('ambiguous_dates', doubt);
      return order ?? 'month-first';
    },
  };
}
