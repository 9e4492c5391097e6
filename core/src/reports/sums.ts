import type { Category } from '../expenses/expense';
import type { Totals } from '../finances/totals';
import { NO_PARTS, type Sum } from './entry';

export function totalsOf(sums: Sum[]): Totals {
  let [income, expenses] = [0, 0];
  for (const { category, amount } of sums) {
    if (category) expenses += amount;
    else income += amount;
  }
  return { income, expenses, net: income - expenses };
}

/** One sum for the income and one for each category of expenses. A line adds up the same over these few. */
export function sumsByCategory(entries: Sum[]): Sum[] {
  const sums = new Map<Category | null, Sum>();
  for (const { category, amount, parts } of entries) {
    let sum = sums.get(category);
    if (!sum) {
      sum = { category, amount: 0, parts: { ...NO_PARTS } };
      sums.set(category, sum);
    }
    sum.amount += amount;
    if (parts === NO_PARTS) continue;
    sum.parts.reimbursements += parts.reimbursements;
    sum.parts.otherIncome += parts.otherIncome;
    sum.parts.salesTax += parts.salesTax;
    sum.parts.platformFee += parts.platformFee;
    sum.parts.interest += parts.interest;
    sum.parts.unsplitLoan += parts.unsplitLoan;
  }
  return [...sums.values()];
}
