import type { Account } from '@fleet/core/account/account';
import { sumOf } from '@fleet/core/collections';
import { type Category, categoryNames } from '@fleet/core/expenses/expense';
import { writtenMoney } from '@fleet/core/exports/written-money';
import { sumTotals, totalsByCarAndMonth } from '@fleet/core/finances/totals';
import type { Link } from '@fleet/core/messages/message';
import { longUnpaidTrips, stillOwed } from '@fleet/core/payouts/unpaid';
import { emptyBooks } from '@fleet/core/records/books';
import { RecordMap } from '@fleet/core/records/record-map';
import { needsAction } from '@fleet/core/reminders/reminders';
import { addDays, type Day, monthOf, monthPeriod, type Period } from '@fleet/core/time/days';
import type { Instant } from '@fleet/core/time/zones';
import type { Vehicle } from '@fleet/core/vehicles/vehicle';
import type { Scope } from '../db/scope';
import { findTotals } from '../finances/car-spreads';
import { findRecords } from '../records/store';
import { findReminders } from '../reminders/reminders';
import type { Article } from './articles';
import type { Question } from './question';
import { bullets, counted, dayName, during, listed } from './wording';

export interface Asking extends Scope {
  account: Account;
  now: Instant;
  today: Day;
}

/** Each answer names the cars, the category and the period that it counts. */
type Figure = (question: Question, asking: Asking) => Promise<{ body: string; link?: Link }>;

const isOf =
  (cars: Vehicle[]) =>
  ({ vehicleId }: { vehicleId: string | null }): boolean =>
    cars.length === 0 || cars.some(({ id }) => id === vehicleId);

function nameOf(cars: Vehicle[]): string {
  if (cars.length === 0) return 'your whole fleet';
  return cars.length > 3 ? `the ${cars.length} cars of that name` : listed(cars.map(({ name }) => name));
}

const formatCategories = (categories: Category[]): string =>
  listed(categories.map((category) => categoryNames[category]));

function recordsLink([car, another]: Vehicle[], period: Period, only?: 'expenses'): Link | undefined {
  return another ? undefined : { screen: 'Shares', params: { period, vehicleId: car?.id, only } };
}

const profit: Figure = async ({ cars, period: asked }, asking) => {
  const { currency } = asking.account;
  const period = asked ?? monthPeriod(monthOf(asking.today));
  const rows = await findTotals(asking, period, currency);
  const { income, expenses, net } = sumTotals(rows.filter(isOf(cars)));
  const money = writtenMoney(currency);
  const lines = [`Income: ${money(income)}`, `Expenses: ${money(expenses)}`];
  const ahead = period.to > asking.today ? '\n\nThat includes the days still to come, as booked so far.' : '';
  return {
    body: `The net for ${nameOf(cars)} ${during(period)} is ${money(net)}.${bullets(lines)}${ahead}`,
    link: recordsLink(cars, period),
  };
};

const cost: Figure = async ({ cars, categories, excludedCategories, isAboutInterest, period: asked }, asking) => {
  const { currency } = asking.account;
  const period = asked ?? monthPeriod(monthOf(asking.today));
  const records = await findRecords(asking, 'expenses', {
    startDate: { before: addDays(period.to, 1) },
    endDate: { after: addDays(period.from, -1) },
    ...(categories.length > 0 && { category: { oneOf: categories } }),
  });
  const expenses = records
    .filter(({ category }) => !excludedCategories.includes(category))
    .map((expense) => (isAboutInterest ? { ...expense, amount: expense.interest ?? 0 } : expense));
  const rows = totalsByCarAndMonth({ ...emptyBooks, expenses: RecordMap.from(expenses) }, period, currency);
  const spent = writtenMoney(currency)(sumTotals(rows.filter(isOf(cars))).expenses);
  const scopeText = `for ${nameOf(cars)} ${during(period)}`;
  const exceptText = excludedCategories.length > 0 ? ` except ${formatCategories(excludedCategories)}` : '';
  return {
    body: isAboutInterest
      ? `The interest entered on loan payments ${scopeText} comes to ${spent}.`
      : `${formatCategories(categories) || 'All'} expenses${exceptText} ${scopeText} come to ${spent}.`,
    link: recordsLink(cars, period, 'expenses'),
  };
};

const unpaid: Figure = async ({ cars }, asking) => {
  const pending = await findRecords(asking, 'trips', { payoutState: 'pending' });
  const trips = longUnpaidTrips(pending.filter(isOf(cars)), asking.today);
  const owed = writtenMoney(asking.account.currency)(sumOf(trips, stillOwed));
  const finding =
    trips.length === 0
      ? 'every trip that ended over a week ago is paid'
      : `${owed} is unpaid on ${counted(trips.length, 'trip')} that ended over a week ago`;
  return { body: `For ${nameOf(cars)}, ${finding}. This month’s unpaid nights are under Pending on the Dashboard.` };
};

const due: Figure = async ({ cars }, asking) => {
  const reminders = (await findReminders(asking, asking.now)).filter(({ car }) => isOf(cars)({ vehicleId: car.id }));
  const pressing = reminders.filter(needsAction);
  // Of one car, a host also wants to hear what comes next.
  const shown = cars.length === 1 ? reminders.filter(({ state }) => state !== 'done') : pressing;
  const lines = shown.map(({ car, routine, state, dueDate, dueMileage }) => {
    const mileage = dueMileage !== null && `${dueMileage.toLocaleString('en')} ${asking.account.distanceUnit}`;
    const when = [dueDate && dayName(dueDate), mileage].filter(Boolean).join(' or ');
    return `${car.name}: ${routine.title} is ${state} (${when})`;
  });
  const finding = pressing.length > 1 ? `${pressing.length} things are` : pressing[0] ? 'one thing is' : 'nothing is';
  return { body: `For ${nameOf(cars)}, ${finding} due now.${bullets(lines)}` };
};

export const figures: Record<NonNullable<Article['figure']>, Figure> = { profit, cost, unpaid, due };
