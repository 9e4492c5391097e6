import type { Expense } from '@fleet/core/expenses/expense';
import { StackActions, useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/hooks';
import { Notice } from '../../ui/notice';

/** Leads from a payment to its loan, or from a new payment to setting one up. */
export function LoanNotice({
  expense,
  vehicleId,
}: {
  expense: Expense | undefined;
  vehicleId: string | null;
}): ReactNode {
  const navigation = useNavigation();
  const loan = useRecord('loans', expense?.loanId);
  if (loan) {
    return (
      <Notice tone="info" icon={Landmark} onPress={() => navigation.navigate('Loan', { id: loan.id }, { pop: true })}>
        Payment {expense?.occurrence} of {loan.months} on a loan
      </Notice>
    );
  }
  // The loan adds this payment itself, so its form takes the place of this one.
  const setUp = StackActions.replace('LoanForm', vehicleId ? { defaults: { vehicleId } } : {});
  return expense ? null : (
    <Notice tone="info" icon={Landmark} onPress={() => navigation.dispatch(setUp)}>
      Enter the loan instead, and every payment adds itself with its interest
    </Notice>
  );
}
