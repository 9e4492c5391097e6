import { adjustmentName } from '../adjustments/adjustment';
import { categoryNames } from '../expenses/expense';
import { smallestCoin } from '../money/cents';
import { entriesByDayEarned } from '../reports/by-day-earned';
import { type Entry, partInWords } from '../reports/entry';
import { type Day, earlierOf, laterOf, monthOf, monthPeriod, monthsOf, type Period } from '../time/days';
import { dayOf } from '../time/zones';
import type { Trip } from '../trips/trip';
import type { SharedCar } from './dealings';
import { daysOf, percentOf } from './share';
import { type StatementLine, type StatementSection, sumLines } from './statement';

const common = (a: Period, b: Period): Period => ({ from: laterOf(a.from, b.from), to: earlierOf(a.to, b.to) });

/** What a share has earned in each month up to a day, by today's books. */
export function earnedUntil(lastDay: Day, car: SharedCar, currency: string): StatementSection[] {
  const { id: shareId, percent, basis, categories, startDate } = car.share;
  const held = common(daysOf(car.share), { from: startDate, to: lastDay });
  if (held.from > held.to) return [];
  const isCounted = ({ category }: Entry): boolean =>
    !category || (basis === 'profit' && categories.includes(category));

  return monthsOf(monthOf(held.from), monthOf(held.to)).flatMap((month) => {
    const entries = entriesByDayEarned(car, common(held, monthPeriod(month)), currency);
    const lines = entries.filter(isCounted).map(lineOf);
    const share = percentOf(sumLines(lines), percent, smallestCoin(currency));
    return lines.length > 0 ? { shareId, month, car: car.name, percent, basis, termsBefore: null, lines, share } : [];
  });
}

// No label holds a guest's name or a note: a host writes phone numbers in those.
function lineOf(entry: Entry): StatementLine {
  const { kind, record, amount } = entry;
  const part = partInWords(entry);
  const line = (lineKind: StatementLine['kind'], label: string, from: Day, to: Day): StatementLine => ({
    recordId: record.id,
    kind: lineKind,
    label,
    from,
    to,
    ...(part && { part }),
    amount,
    before: 0,
  });
  if (kind === 'trips') return line('trip', tripLabel(record), dayOf(record.pickupLocal), dayOf(record.returnLocal));
  if (kind === 'adjustments') return line('adjustment', adjustmentName(record), record.date, record.date);
  return { ...line('cost', categoryNames[record.category], record.startDate, record.endDate), amount: 0 - amount };
}

function tripLabel({ platformName, externalRef, cancelledAt }: Trip): string {
  return `${platformName ?? 'Private'} trip${externalRef ? ` ${externalRef}` : ''}${cancelledAt ? ' (cancelled)' : ''}`;
}
