import { adjustmentSpread } from '../adjustments/adjustment';
import { groupBy } from '../collections';
import { categoryNames, expenseSpread } from '../expenses/expense';
import type { Cents } from '../money/cents';
import { amountWithin, lastDayOf, type Spread } from '../money/spread';
import { type Day, earlierOf, laterOf, monthOf, monthPeriod, monthsOf, type Period } from '../time/days';
import { dayOf } from '../time/zones';
import type { Trip } from '../trips/trip';
import { tripSpread } from '../trips/trip-days';
import type { SharedCar } from './dealings';
import { daysOf, percentOf } from './share';
import { type StatementLine, type StatementSection, sumLines } from './statement';

type Counted = Omit<StatementLine, 'amount' | 'before'> & { spread: Spread };

const common = (a: Period, b: Period): Period => ({ from: laterOf(a.from, b.from), to: earlierOf(a.to, b.to) });

/** What a share has earned in each month up to a day, by today's books. */
export function earnedUntil(lastDay: Day, car: SharedCar, coin: Cents): StatementSection[] {
  const { id: shareId, percent, basis, startDate } = car.share;
  const held = common(daysOf(car.share), { from: startDate, to: lastDay });
  const parts = countedRecords(car).flatMap(({ spread, ...about }) =>
    cutAtMonthEnds(common(held, { from: spread.firstDay, to: lastDayOf(spread) })).map((days) => ({
      month: monthOf(days.from),
      line: { ...about, amount: amountWithin(spread, days, coin), before: 0 },
    })),
  );
  return [...groupBy(parts, ({ month }) => month)].map(([month, ofMonth]) => {
    const lines = ofMonth.map(({ line }) => line);
    const share = percentOf(sumLines(lines), percent, coin);
    return { shareId, month, car: car.name, percent, basis, termsBefore: null, lines, share };
  });
}

function cutAtMonthEnds(days: Period): Period[] {
  if (days.from > days.to) return [];
  const [first, last] = [monthOf(days.from), monthOf(days.to)];
  return first === last ? [days] : monthsOf(first, last).map((month) => common(days, monthPeriod(month)));
}

// No label holds a guest's name or a note: a host writes phone numbers in those.
function countedRecords({ share, trips, adjustments, expenses }: SharedCar): Counted[] {
  const costs = share.basis === 'profit' ? expenses.filter(({ category }) => share.categories.includes(category)) : [];
  return [
    ...trips.map((trip): Counted => {
      const days = { from: dayOf(trip.pickupLocal), to: dayOf(trip.returnLocal) };
      return { recordId: trip.id, kind: 'trip', label: tripLabel(trip), ...days, spread: tripSpread(trip) };
    }),
    ...adjustments.map((each): Counted => {
      const days = { from: each.date, to: each.date };
      return { recordId: each.id, kind: 'adjustment', label: 'Adjustment', ...days, spread: adjustmentSpread(each) };
    }),
    ...costs.map((cost): Counted => {
      const days = { from: cost.startDate, to: cost.endDate };
      const spread = { ...expenseSpread(cost), amount: 0 - cost.amount };
      return { recordId: cost.id, kind: 'cost', label: categoryNames[cost.category], ...days, spread };
    }),
  ];
}

function tripLabel({ platformName, externalRef, cancelledAt }: Trip): string {
  return [platformName ?? 'Private', 'trip', externalRef, cancelledAt && '(cancelled)'].filter(Boolean).join(' ');
}
