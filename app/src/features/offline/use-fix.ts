import type { Edit } from '@fleet/core/edits/edit';
import type { Kind } from '@fleet/core/records/kinds';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useAccountData, useRecord } from '../../data/hooks';
import { mergeUpdates } from '../../data/refused-create';
import type { Routes } from '../../shell/routes';
import { decodedFields } from './describe-edit';

const forms: Partial<Record<Kind, keyof Routes>> = {
  adjustments: 'AdjustmentForm',
  blocks: 'BlockForm',
  expenses: 'ExpenseForm',
  guests: 'GuestForm',
  loans: 'LoanForm',
  maintenance: 'MaintenanceForm',
  ownReminders: 'OwnReminderForm',
  partnerPayments: 'PartnerPaymentForm',
  partners: 'PartnerForm',
  partnerShares: 'PartnerShareForm',
  recurringExpenses: 'RecurringExpenseForm',
  tasks: 'TaskForm',
  trips: 'TripForm',
  vehicles: 'VehicleForm',
};

/** Opens the form in which a refused edit can be made anew, if there is one. */
export function useFix(edit: Edit): (() => void) | undefined {
  const { dispatch } = useNavigation();
  const { outbox } = useAccountData();
  const { action, kind, id } = edit;
  const record = useRecord(kind, id);
  const form = forms[kind];
  if (!form || action === 'delete' || (action === 'update' && !record)) return undefined;
  const getDefaults = (): object => ({ ...decodedFields(mergeUpdates(edit, outbox.store.getState().entries)), id });
  return () => dispatch(StackActions.push(form, record ? { id } : { defaults: getDefaults() }));
}
