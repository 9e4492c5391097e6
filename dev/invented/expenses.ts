import { randomUUID } from 'node:crypto';
import { type Category, type Expense, expenses } from '@fleet/core/expenses/expense';
import { type Cents, toDecimal } from '@fleet/core/money/cents';
import { addDays, type Day, monthOf, monthPeriod, monthsOf, type Period } from '@fleet/core/time/days';
import type { Random } from './random';

function anExpense(
  vehicleId: string | null,
  category: Category,
  amount: Cents,
  startDate: Day,
  endDate = startDate,
  note = '',
): Expense {
  return expenses.record.parse({
    id: randomUUID(),
    vehicleId,
    category,
    amount: toDecimal(amount),
    startDate,
    endDate,
    note,
  });
}

/** About fifty running costs a year for one car. */
export function inventExpenses(vehicleId: string, period: Period, random: Random): Expense[] {
  const premium = random.between(95, 150) * 100;
  return monthsOf(monthOf(period.from), monthOf(period.to))
    .flatMap((month) => {
      const { from, to } = monthPeriod(month);
      const someDay = (): Day => addDays(from, random.between(0, 27));
      return [
        anExpense(vehicleId, 'insurance', premium, addDays(from, 14), addDays(to, 14)),
        anExpense(vehicleId, 'cleaning', random.between(18, 45) * 100, someDay()),
        anExpense(vehicleId, 'cleaning', random.between(18, 45) * 100, someDay()),
        anExpense(vehicleId, 'fuel', random.between(1500, 5200), someDay()),
        ...(random.chance(0.17) ? [anExpense(vehicleId, 'repair', random.between(8000, 42_000), someDay())] : []),
      ];
    })
    .filter(({ startDate }) => startDate <= period.to);
}
