import { type Cents, smallestCoin } from '../money/cents';
import { amountOfFirstDays } from '../money/spread';
import { dayNumber, type Month, monthFromNumber, monthNumber, monthStart, type Period } from '../time/days';
import type { CarMonth } from './totals';

/** Sums spreads by car and month. It works on day and month numbers, as it visits every record of a fleet. */
export interface Tally {
  coin: Cents;
  firstDay: number;
  firstMonth: number;
  /** For each day of the period, the place of its month among the period's. */
  places: Uint16Array;
  months: (Month | undefined)[];
  /** By id. A `Map` takes twice as long to find one, as it compares each record's copy of the id letter by letter. */
  cars: Record<string, CarTally>;
}

interface CarTally {
  tally: Tally;
  vehicleId: string | null;
  rows: (CarMonth | undefined)[];
}

export function emptyTally({ from, to }: Period, currency: string): Tally {
  const [firstDay, firstMonth] = [dayNumber(from), monthNumber(from)];
  const months = new Array(Math.max(monthNumber(to) - firstMonth + 1, 0));
  const places = new Uint16Array(Math.max(dayNumber(to) - firstDay + 1, 0));
  const startOf = (place: number): number => monthStart(firstMonth + place) - firstDay;
  for (let place = 1; place < months.length; place++) places.fill(place, startOf(place), startOf(place + 1));
  return { coin: smallestCoin(currency), firstDay, firstMonth, places, months, cars: Object.create(null) };
}

export function tallyOfCar(tally: Tally, vehicleId: string | null): CarTally {
  let car = tally.cars[vehicleId ?? ''];
  if (!car) {
    car = { tally, vehicleId, rows: new Array(tally.months.length) };
    tally.cars[vehicleId ?? ''] = car;
  }
  return car;
}

export function addSpread(car: CarTally, isIncome: boolean, first: number, days: number, amount: Cents): void {
  if (amount === 0) return;
  const { coin, firstDay, firstMonth, places } = car.tally;
  const end = Math.min(first + days, firstDay + places.length);
  for (let from = Math.max(first, firstDay); from < end;) {
    const place = places[from - firstDay] ?? 0;
    const until = Math.min(monthStart(firstMonth + place + 1), end);
    const share =
      amountOfFirstDays({ amount, days }, until - first, coin) -
      amountOfFirstDays({ amount, days }, from - first, coin);
    const row = car.rows[place] ?? newRow(car, place);
    if (isIncome) row.income += share;
    else row.expenses += share;
    row.net = row.income - row.expenses;
    from = until;
  }
}

function newRow({ tally, vehicleId, rows }: CarTally, place: number): CarMonth {
  tally.months[place] ??= monthFromNumber(tally.firstMonth + place);
  rows[place] = { vehicleId, month: tally.months[place], income: 0, expenses: 0, net: 0 };
  return rows[place];
}

/** One for each car and month that has any money, with the cars in the order that they were first named. */
export function talliedRows({ cars }: Tally): CarMonth[] {
  const all: CarMonth[] = [];
  for (const { rows } of Object.values(cars)) for (const row of rows) if (row) all.push(row);
  return all;
}
