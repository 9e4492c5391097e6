import { type Category, categories, categoryNames } from '../expenses/expense';
import type { Cents } from '../money/cents';
import type { Sum } from './entry';

/** A named figure, and what any entry adds to it. A total and the list behind it both come from this. */
interface Line {
  name: string;
  amountOf(entry: Sum): Cents;
}

const income = ({ category, amount }: Sum): Cents => (category ? 0 : amount);
const spent = ({ category, amount }: Sum, on: Category): Cents => (category === on ? amount : 0);

const categoryLines = Object.fromEntries(
  categories.map((category): [Category, Line] => [
    category,
    { name: categoryNames[category], amountOf: (entry) => spent(entry, category) },
  ]),
) as Record<Category, Line>;

export const lines = {
  rent: { name: 'Rent', amountOf: (entry) => income(entry) - entry.parts.reimbursements - entry.parts.otherIncome },
  reimbursements: { name: 'Reimbursements', amountOf: ({ parts }) => parts.reimbursements },
  otherIncome: { name: 'Other income', amountOf: ({ parts }) => parts.otherIncome },
  ...categoryLines,

  receipts: { name: 'Gross receipts', amountOf: (entry) => income(entry) + entry.parts.platformFee },
  carExpenses: {
    name: 'Car and truck expenses',
    amountOf: (entry) => spent(entry, 'fuel') + spent(entry, 'tolls') + spent(entry, 'cleaning'),
  },
  commissions: { name: 'Commissions and fees', amountOf: (entry) => spent(entry, 'fees') + entry.parts.platformFee },
  interest: { name: 'Interest', amountOf: ({ parts }) => parts.interest },
  upkeep: {
    name: 'Repairs and maintenance',
    amountOf: (entry) => spent(entry, 'repair') + spent(entry, 'maintenance'),
  },
  licences: { name: 'Taxes and licenses', amountOf: (entry) => spent(entry, 'registration') },
  deductions: {
    name: 'Deductions',
    amountOf: ({ category, amount, parts }) =>
      parts.platformFee + parts.interest + (category && category !== 'loan' && category !== 'other' ? amount : 0),
  },
  unsplitLoans: { name: 'Loan payments not split', amountOf: ({ parts }) => parts.unsplitLoan },
  principal: {
    name: 'Loan principal',
    amountOf: (entry) => spent(entry, 'loan') - entry.parts.interest - entry.parts.unsplitLoan,
  },
  otherExpenses: { name: 'Other expenses', amountOf: (entry) => spent(entry, 'other') },
  salesTax: { name: 'Sales tax passed to you', amountOf: ({ parts }) => parts.salesTax },
} satisfies Record<string, Line>;

export type LineKey = keyof typeof lines;

export const incomeLines = ['rent', 'reimbursements', 'otherIncome'] as const;
