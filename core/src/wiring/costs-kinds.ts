import { loans } from '../loans/loan';
import { receipts } from '../receipts/receipt';
import type { Reference } from '../records/references';
import { recurringExpenses } from '../recurring-expenses/recurring-expense';

export const costsKinds = { recurringExpenses, loans, receipts };

export const costsReferences: Reference[] = [
  { from: 'recurringExpenses', field: 'vehicleId', to: 'vehicles', onDelete: 'delete' },
  { from: 'recurringExpenses', field: 'firstExpenseId', to: 'expenses', onDelete: 'clear' },
  { from: 'expenses', field: 'recurringId', to: 'recurringExpenses', onDelete: 'clear' },
  { from: 'loans', field: 'vehicleId', to: 'vehicles', onDelete: 'delete' },
  { from: 'expenses', field: 'loanId', to: 'loans', onDelete: 'delete' },
  { from: 'receipts', field: 'expenseId', to: 'expenses', onDelete: 'delete' },
  { from: 'receipts', field: 'maintenanceId', to: 'maintenance', onDelete: 'delete' },
];
