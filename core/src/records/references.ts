import type { Kind, RecordOf } from './kinds';

export type Reference = {
  [K in Kind]: { from: K; field: keyof RecordOf<K> & string; to: Kind; onDelete: 'delete' | 'clear' };
}[Kind];

/** Which records point at which, and what becomes of them when their target is deleted. */
export const references: Reference[] = [
  { from: 'trips', field: 'vehicleId', to: 'vehicles', onDelete: 'delete' },
  { from: 'trips', field: 'guestId', to: 'guests', onDelete: 'clear' },
  { from: 'adjustments', field: 'vehicleId', to: 'vehicles', onDelete: 'delete' },
  { from: 'adjustments', field: 'tripId', to: 'trips', onDelete: 'delete' },
  { from: 'expenses', field: 'vehicleId', to: 'vehicles', onDelete: 'delete' },
  { from: 'blocks', field: 'vehicleId', to: 'vehicles', onDelete: 'delete' },
  { from: 'tasks', field: 'vehicleId', to: 'vehicles', onDelete: 'clear' },
  { from: 'partnerShares', field: 'partnerId', to: 'partners', onDelete: 'delete' },
  { from: 'partnerShares', field: 'vehicleId', to: 'vehicles', onDelete: 'delete' },
  { from: 'partnerPayments', field: 'partnerId', to: 'partners', onDelete: 'delete' },
  { from: 'partnerStatements', field: 'partnerId', to: 'partners', onDelete: 'delete' },
  { from: 'readings', field: 'vehicleId', to: 'vehicles', onDelete: 'delete' },
  { from: 'ownReminders', field: 'vehicleId', to: 'vehicles', onDelete: 'delete' },
  { from: 'maintenance', field: 'vehicleId', to: 'vehicles', onDelete: 'delete' },
  { from: 'maintenance', field: 'ownReminderId', to: 'ownReminders', onDelete: 'clear' },
  { from: 'expenses', field: 'maintenanceId', to: 'maintenance', onDelete: 'delete' },
  { from: 'reviewItems', field: 'tripId', to: 'trips', onDelete: 'clear' },
  { from: 'recurringExpenses', field: 'vehicleId', to: 'vehicles', onDelete: 'delete' },
  { from: 'recurringExpenses', field: 'firstExpenseId', to: 'expenses', onDelete: 'clear' },
  { from: 'expenses', field: 'recurringId', to: 'recurringExpenses', onDelete: 'clear' },
  { from: 'loans', field: 'vehicleId', to: 'vehicles', onDelete: 'delete' },
  { from: 'expenses', field: 'loanId', to: 'loans', onDelete: 'delete' },
  { from: 'receipts', field: 'expenseId', to: 'expenses', onDelete: 'delete' },
  { from: 'receipts', field: 'maintenanceId', to: 'maintenance', onDelete: 'delete' },
];
