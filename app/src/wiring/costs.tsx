import type { ReactNode } from 'react';
import { LoanForm } from '../features/loans/loan-form';
import { LoanScreen } from '../features/loans/loan-screen';
import { RecurringCostsRow } from '../features/recurring-expenses/recurring-costs-row';
import { RecurringCostsScreen } from '../features/recurring-expenses/recurring-costs-screen';
import { RecurringExpenseForm } from '../features/recurring-expenses/recurring-expense-form';
import type { FormParams } from '../shell/routes';
import { Rows } from '../ui/layout';

export type CostsRoutes = {
  Loan: { id: string };
  LoanForm: FormParams<'loans'>;
  RecurringCosts: { vehicleId?: string } | undefined;
  RecurringExpenseForm: FormParams<'recurringExpenses'>;
};

export const costsScreens = { Loan: LoanScreen, LoanForm, RecurringCosts: RecurringCostsScreen, RecurringExpenseForm };

export function CostsMoreRows(): ReactNode {
  return (
    <Rows>
      <RecurringCostsRow />
    </Rows>
  );
}
