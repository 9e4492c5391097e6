import type { Account } from '@fleet/core/account/account';
import { cached } from '@fleet/core/collections';
import { type Cents, smallestCoin, toDecimal } from '@fleet/core/money/cents';
import type { DecimalMark } from '@fleet/core/money/read-amount';
import { type Day, daysBetween, type Month, monthOf, monthPeriod, type Period } from '@fleet/core/time/days';
import { dayOf, type LocalTime } from '@fleet/core/time/zones';
import { createContext } from 'react';
import { useProvided } from '../data/hooks';

/** Figures and dates in the device's locale, and the account's currency and unit. */
export interface Format {
  decimalMark: DecimalMark;
  /** What stands between thousands. */
  groupMark: string;
  currencySymbol: string;
  money(amount: Cents): string;
  /** As a host would type it. */
  typedAmount(amount: Cents): string;
  number(value: number): string;
  /** `1 trip`, `1,200 trips` */
  count(value: number, noun: string, plural?: string): string;
  /** `Next (1,200)`, for a list's heading. */
  titleWithCount(title: string, count: number): string;
  distance(value: number): string;
  /** `7 Jan`, with the year unless it is this one. */
  day(day: Day | LocalTime): string;
  /** `7 January 2027` */
  fullDay(day: Day): string;
  /** `Today`, `Tomorrow`, `Sat 9 Jan` */
  nearDay(day: Day | LocalTime): string;
  time(local: LocalTime): string;
  dayAndTime(local: LocalTime): string;
  /** `January 2027` */
  month(month: Month): string;
  /** `Jan 2027` */
  shortMonth(month: Month): string;
  period(period: Period): string;
  /** Any other form of a month, day or local time. */
  date(value: string, options: Intl.DateTimeFormatOptions): string;
}

const nearDays: Record<number, string> = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export function createFormat(
  { currency, distanceUnit }: Pick<Account, 'currency' | 'distanceUnit'>,
  today: Day,
): Format {
  const numbers = new Intl.NumberFormat();
  const amounts = new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency,
    maximumFractionDigits: 2,
    minimumFractionDigits: smallestCoin(currency) === 1 ? 2 : 0,
  });
  const dateWriter = cached((form: string) => {
    // The value is already in the account's zone, so no zone may move it.
    const formatter = new Intl.DateTimeFormat(undefined, { ...JSON.parse(form), timeZone: 'UTC' });
    return cached((value: string) => formatter.format(Date.parse(value + '0000-01-01T00:00:00Z'.slice(value.length))));
  });
  const decimalMark = numbers.format(1.5).includes(',') ? ',' : '.';

  const date: Format['date'] = (value, options) => dateWriter(JSON.stringify(options))(value);
  const yearOf = (value: string): 'numeric' | undefined =>
    value.startsWith(today.slice(0, 4)) ? undefined : 'numeric';
  const day = (value: string): string => date(dayOf(value), { day: 'numeric', month: 'short', year: yearOf(value) });
  const time = (local: LocalTime): string => date(today + local.slice(10), { hour: 'numeric', minute: '2-digit' });
  const month = (value: Month): string => date(value, { month: 'long', year: 'numeric' });

  return {
    decimalMark,
    groupMark: numbers.format(10_000).slice(2, -3),
    currencySymbol: amounts.format(0).replace(/[\d\s.,]/g, ''),
    // Intl takes decimal text as it is, which its ES2022 types do not know.
    money: (amount) => amounts.format(toDecimal(amount) as unknown as number).replace('-', '−'),
    typedAmount: (amount) =>
      (smallestCoin(currency) === 1 ? toDecimal(amount) : toDecimal(amount).replace('.00', '')).replace(
        '.',
        decimalMark,
      ),
    number: (value) => numbers.format(value),
    count: (value, noun, plural = `${noun}s`) => `${numbers.format(value)} ${value === 1 ? noun : plural}`,
    titleWithCount: (title, count) => `${title} (${numbers.format(count)})`,
    distance: (value) => `${numbers.format(value)} ${distanceUnit}`,
    day,
    fullDay: (value) => date(value, { day: 'numeric', month: 'long', year: 'numeric' }),
    nearDay: (value) =>
      nearDays[daysBetween(today, value)] ??
      date(value, { weekday: 'short', day: 'numeric', month: 'short', year: yearOf(value) }),
    time,
    dayAndTime: (local) => `${day(local)} ${time(local)}`,
    month,
    shortMonth: (value) => date(value, { month: 'short', year: 'numeric' }),
    period({ from, to }) {
      const whole = monthPeriod(monthOf(from));
      if (from === whole.from && to === whole.to) return month(from);
      const sameYear = from.slice(0, 4) === to.slice(0, 4);
      if (from === to) return day(from);
      const ends = sameYear
        ? [date(from, { day: 'numeric', month: 'short' }), day(to)]
        : [from, to].map((end) => date(end, { day: 'numeric', month: 'short', year: 'numeric' }));
      // A span may wrap at its dash, but never inside a date.
      return ends.map(unbroken).join(' – ');
    },
    date,
  };
}

export const FormatContext = createContext<Format | undefined>(undefined);
export const useFormat = (): Format => useProvided(FormatContext);

/** `White Corolla · Turo`, leaving out what is missing. */
export const dotted = (...parts: (string | number | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** Appends a full stop unless `text` ends in one, as dates do in some locales (`10. Feb.`). */
export const endSentence = (text: string): string => (text.endsWith('.') ? text : `${text}.`);

/** Keeps a date or a time on one line. */
export const unbroken = (text: string): string => text.replace(/\s/g, '\u00a0');
