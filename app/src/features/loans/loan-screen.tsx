import { occurrenceId } from '@fleet/core/expenses/occurrences';
import { interestOf, type Payment, type Payoff } from '@fleet/core/loans/amortization';
import type { Loan } from '@fleet/core/loans/loan';
import { getPaymentHistory } from '@fleet/core/loans/payment-history';
import { smallestCoin } from '@fleet/core/money/cents';
import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import { type ReactNode, useMemo, useState } from 'react';
import { useAccount, useRecord, useRecords } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { TextButton } from '../../ui/buttons';
import { Money } from '../../ui/figures';
import { DeleteButton } from '../../ui/form/delete-button';
import { useFormat } from '../../ui/format';
import { GoneScreen } from '../../ui/gone-screen';
import { Rows } from '../../ui/layout';
import { List } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Row, ValueRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { WaitingMarkLine } from '../offline/waiting-mark';
import { LoanCard, useStanding } from './loan-card';

export function LoanScreen({ route: { params } }: ScreenProps<'Loan'>): ReactNode {
  const loan = useRecord('loans', params.id);
  return loan ? <LoanDetails loan={loan} /> : <GoneScreen kind="loans" />;
}

function LoanDetails({ loan }: { loan: Loan }): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const car = useRecord('vehicles', loan.vehicleId);
  const expenses = useRecords('expenses');
  const coin = smallestCoin(useAccount().currency);
  const { recorded, pending, differsFromSchedule } = useMemo(
    () => getPaymentHistory(loan, expenses, coin),
    [loan, expenses, coin],
  );
  const { payoff, paidOffOn } = useStanding(loan);
  const paid = payoff && paidOffOn ? [payoff, ...recorded] : recorded;
  const toCome = payoff && !paidOffOn ? [...pending, payoff] : pending;
  const [showsAll, setShowsAll] = useState(false);
  const toggle = toCome.length > 1 && (
    <TextButton label={showsAll ? 'Show only the next' : 'Show all'} onPress={() => setShowsAll(!showsAll)} />
  );
  const header = (
    <>
      <LoanCard loan={loan} />
      {differsFromSchedule && (
        <Notice tone="info" icon={Landmark}>
          The balance follows the loan’s terms. Changing or deleting a payment does not move it.
        </Notice>
      )}
      <Rows>
        {car && <ValueRow label="Car" value={car.name} />}
        {loan.lender && <ValueRow label="Lender" value={loan.lender} />}
        <ValueRow
          label="Terms"
          value={`${loan.rate.replace('.', format.decimalMark)}% over ${format.count(loan.months, 'month')}`}
        />
        <ValueRow label="Interest so far" value={format.money(interestOf(recorded))} />
        <ValueRow label="Interest to come" value={format.money(interestOf(pending))} />
      </Rows>
    </>
  );
  return (
    <Screen
      fixed
      title="Loan"
      action={<TextButton label="Edit" onPress={() => navigate('LoanForm', { id: loan.id })} />}
    >
      <List<Payment | Payoff>
        header={header}
        sections={[
          { title: 'To come', action: toggle, items: showsAll ? toCome : toCome.slice(0, 1) },
          { title: 'Paid', items: paid },
        ]}
        inSight={8}
        keyOf={(item) => ('occurrence' in item ? String(item.occurrence) : 'payoff')}
        renderItem={(item) =>
          'occurrence' in item ? <PaymentRow loanId={loan.id} payment={item} /> : <PayoffRow payoff={item} />
        }
        empty={null}
        footer={
          <DeleteButton
            kind="loans"
            id={loan.id}
            warning="This also deletes its payments and their receipts, and changes your past totals. To keep them, edit the loan and mark it paid off."
          />
        }
      />
    </Screen>
  );
}

function PaymentRow({ loanId, payment }: { loanId: string; payment: Payment }): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const expense = useRecord('expenses', occurrenceId(loanId, payment.occurrence));
  const trailing = (
    <>
      <Money amount={payment.amount} />
      <Text variant="caption">{format.money(payment.balance)} left</Text>
    </>
  );
  return (
    <Row
      title={format.day(payment.date)}
      subtitle={`${format.money(payment.interest)} interest`}
      trailing={trailing}
      onPress={expense && (() => navigate('ExpenseForm', { id: expense.id }))}
    >
      <Text variant="caption">{format.money(payment.principal)} principal</Text>
      {expense && <WaitingMarkLine id={expense.id} />}
    </Row>
  );
}

function PayoffRow({ payoff }: { payoff: Payoff }): ReactNode {
  const format = useFormat();
  const trailing = (
    <>
      <Money amount={payoff.amount} />
      <Text variant="caption">{format.money(0)} left</Text>
    </>
  );
  return (
    <Row title={format.day(payoff.date)} subtitle="Early payoff" trailing={trailing}>
      <Text variant="caption">Not in your expenses</Text>
    </Row>
  );
}
