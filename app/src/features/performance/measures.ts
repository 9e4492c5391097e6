import type { Account } from '@fleet/core/account/account';
import { carBooks } from '@fleet/core/performance/car-books';
import { occupancyOf } from '@fleet/core/performance/occupancy';
import { LEAST_PACE_DAYS, paybackOf } from '@fleet/core/performance/payback';
import { LEAST_MEASURED_DAYS, runningCostOf } from '@fleet/core/performance/running-cost';
import type { Books } from '@fleet/core/records/books';
import { type Day, dayNumber, earlierOf, type Period } from '@fleet/core/time/days';
import { getCorrectedHistory } from '@fleet/core/vehicles/mileage-history';
import type { Vehicle } from '@fleet/core/vehicles/vehicle';
import { useMemo } from 'react';
import { useAccount, useBooks, useToday } from '../../data/hooks';
import { endSentence, type Format, useFormat } from '../../ui/format';

/** One figure of one car, in words. */
export interface Measured {
  text: string;
  /** Its sum, or what it lacks. */
  sentence: string;
  /** Higher is better. Absent with too little data. */
  score?: number;
}

export interface Setting {
  books: Books;
  account: Account;
  today: Day;
  format: Format;
}

export interface Measure {
  label(account: Account): string;
  of(car: Vehicle, period: Period, setting: Setting): Measured;
}

export function useSetting(): Setting {
  const [books, account, today, format] = [useBooks(), useAccount(), useToday(), useFormat()];
  return useMemo(() => ({ books, account, today, format }), [books, account, today, format]);
}

const tooLittle = (lack: string): Measured => ({ text: '–', sentence: endSentence(`Too little data: ${lack}`) });
const NO_PRICE = tooLittle('add the car’s purchase price under Edit');

const bookedNights: Measure = {
  label: () => 'Booked nights',
  of(car, period, { books, account, format }) {
    const { booked, available } = occupancyOf(carBooks(books, car), period, account.currency);
    if (available === 0) return tooLittle(`the car was blocked or not yours for all of ${format.period(period)}`);
    return {
      text: `${format.number(booked)} of ${format.number(available)}`,
      sentence: `Booked for ${format.number(booked)} of the ${format.count(available, 'night')} in ${format.period(period)} on which it was yours and not blocked.`,
      score: booked / available,
    };
  },
};

const perNight: Measure = {
  label: () => 'Per night',
  of(car, period, { books, account, format }) {
    const { booked, income, perNight: score } = occupancyOf(carBooks(books, car), period, account.currency);
    if (score === undefined) return tooLittle(`no night is booked in ${format.period(period)}`);
    const sentence = `${format.money(income)} of income in ${format.period(period)}, divided by ${format.count(booked, 'booked night')}.`;
    return { text: format.money(score), sentence, score };
  },
};

const runningCost: Measure = {
  label: ({ distanceUnit }) => `Cost per ${distanceUnit}`,
  of(car, period, { books, account, format }) {
    const cost = runningCostOf(carBooks(books, car), getCorrectedHistory(car, books), period, account.currency);
    if (!cost)
      return tooLittle(
        `this needs two mileage readings at least ${LEAST_MEASURED_DAYS} days apart in ${format.period(period)}`,
      );
    const sentence = `${format.money(cost.expenses)} of expenses in ${format.period(cost.measured)}, divided by the ${format.distance(cost.distance)} driven then.`;
    return { text: format.money(cost.perUnit), sentence, score: -cost.perUnit };
  },
};

const paidBack: Measure = {
  label: () => 'Paid back',
  of(car, period, { books, account, today, format }) {
    const payback = paybackOf(carBooks(books, car), earlierOf(period.to, today), account.currency);
    if (!payback) return NO_PRICE;
    const { earned, sale, price, percent, unsplitPayments } = payback;
    const sold = sale > 0 ? ` and ${format.money(sale)} from its sale` : '';
    const unsplit =
      unsplitPayments > 0
        ? ` ${format.count(unsplitPayments, 'loan payment states', 'loan payments state')} no interest, and so count${unsplitPayments === 1 ? 's' : ''} as principal.`
        : '';
    const sentence = `${format.money(earned)} of profit so far${sold}, out of its price of ${format.money(price)}, counting a loan’s interest but not its principal.${unsplit}`;
    return { text: `${format.number(percent)}%`, sentence, score: percent };
  },
};

const paidBackBy: Measure = {
  label: () => 'Paid back by',
  of(car, period, { books, account, today, format }) {
    const outlook = paybackOf(carBooks(books, car), earlierOf(period.to, today), account.currency)?.outlook;
    switch (outlook?.kind) {
      case undefined:
        return NO_PRICE;
      case 'too-new':
        return tooLittle(`a pace takes ${LEAST_PACE_DAYS} days to tell`);
      case 'paid-back':
        return { text: 'Done', sentence: 'It has earned back its whole price.', score: 0 };
      case 'sold':
        return { text: 'Sold', sentence: 'It was sold before it had earned back its price.' };
      case 'not-at-this-pace':
        return { text: 'Not in sight', sentence: 'It has made too little lately to ever earn back its price.' };
      case 'expected':
        return {
          text: format.shortMonth(outlook.on),
          sentence: `If it goes on making ${format.money(outlook.recent)} every ${outlook.days} days, as it just has, the rest of its price is back by ${format.month(outlook.on)}.`,
          score: -dayNumber(outlook.on),
        };
    }
  },
};

export const measures = { bookedNights, perNight, runningCost, paidBack, paidBackBy };
export type MeasureName = keyof typeof measures;
