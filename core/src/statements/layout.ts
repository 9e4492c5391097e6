import { z } from 'zod';
import * as field from '../records/fields';

/** The files that go through the column mapper. All are called statements. */
export const statementNames = {
  bank_statement: 'Bank or card statement',
  toll_statement: 'Toll statement',
  expense_sheet: 'Spreadsheet of expenses',
  trip_sheet: 'Spreadsheet of trips',
} as const;
export type StatementKind = keyof typeof statementNames;
export const statementKind = z.enum(Object.keys(statementNames) as StatementKind[]);

/** What a column can stand for. */
const role = z.enum([
  'date',
  'time',
  'endDate',
  'endTime',
  'description',
  'amount',
  'moneyIn',
  'direction',
  'fee',
  'currency',
  'car',
  'plate',
  'category',
  'reference',
  'status',
]);
export type Role = z.output<typeof role>;

/** The columns that each kind of file can have, as a host calls them. */
export const roleNames: Record<StatementKind, Partial<Record<Role, string>>> = {
  bank_statement: {
    date: 'Date',
    description: 'Description',
    amount: 'Amount',
    moneyIn: 'Money in',
    direction: 'Debit or credit',
    status: 'Status',
    currency: 'Currency',
  },
  toll_statement: {
    date: 'Date',
    time: 'Time',
    car: 'Tag or plate',
    plate: 'Plate, if no tag',
    description: 'Place',
    category: 'Activity',
    amount: 'Amount',
    moneyIn: 'Money in',
    currency: 'Currency',
  },
  expense_sheet: {
    date: 'Date',
    endDate: 'Last day',
    description: 'Description',
    amount: 'Amount',
    category: 'Category',
    car: 'Car',
    currency: 'Currency',
  },
  trip_sheet: {
    date: 'Pickup',
    time: 'Pickup time',
    endDate: 'Return',
    endTime: 'Return time',
    car: 'Car',
    description: 'Guest',
    amount: 'Amount',
    fee: 'Fee',
    reference: 'Booking number',
    status: 'Status',
    currency: 'Currency',
  },
};

export const rolesOf = (kind: StatementKind): Role[] => Object.keys(roleNames[kind]) as Role[];

export const layout = z.object({
  kind: statementKind,
  columns: z.partialRecord(role, z.int().min(0)).describe('The position of each column, from 0.'),
  spending: z.enum(['negative', 'positive']).describe('The sign of money going out.'),
  platformName: field.optionalText.describe('The platform that wrote a file of trips.'),
});
export type Layout = z.output<typeof layout>;

/** The columns without which no row can be read. */
export function missingRoles({ kind, columns }: Layout): Role[] {
  const needed: Role[] = kind === 'trip_sheet' ? ['date', 'endDate', 'amount'] : ['date', 'amount'];
  return needed.filter((each) => columns[each] === undefined);
}

/** A column stands for one thing, so it leaves the role that it had. */
export function withColumn(current: Layout, chosen: Role, position: number | undefined): Layout {
  const others = Object.entries(current.columns).filter(([each, at]) => each !== chosen && at !== position);
  const columns = Object.fromEntries(position === undefined ? others : [...others, [chosen, position]]);
  return { ...current, columns };
}
