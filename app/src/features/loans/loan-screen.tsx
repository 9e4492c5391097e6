import { occurrenceId } from '@fleet/core/expenses/occurrences';
import { interestOf, type Payment } from '@fleet/core/loans/amortization';
import type { Loan } from '@fleet/core/loans/loan';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useRecord } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { TextButton } from '../../ui/buttons';
import { Money } from '../../ui/figures';
import { DeleteButton } from '../../ui/form/delete-button';
import { useFormat } from '../../ui/format';
import { GoneScreen } from '../../ui/gone-screen';
import { Rows } from '../../ui/layout';
import { List } from '../../ui/list';
import { Row, ValueRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { LoanCard, useStanding } from './loan-card';

export function LoanScreen({ route: { params } }: ScreenProps<'Loan'>): ReactNode {
  const loan = useRecord('loans', params.id);
  return loan ? <LoanDetails loan={loan} /> : <GoneScreen kind="loans" />;
}

function LoanDetails({ loan }: { loan: Loan }): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const car = useRecord('vehicles', loan.vehicleId);
  const { made, toCome } = useStanding(loan);
  const [showsAll, setShowsAll] = useState(false);
  const toggle = toCome.length > 1 && (
    <TextButton label={showsAll ? 'Show only the next' : 'Show all'} onPress={() => setShowsAll(!showsAll)} />
  );
  const header = (
    <>
      <LoanCard loan={loan} />
      <Rows>
        {car && <ValueRow label="Car" value={car.name} />}
        {loan.lender && <ValueRow label="Lender" value={loan.lender} />}
        <ValueRow
          label="Terms"
          value={`${loan.rate.replace('.', format.decimalMark)}% over ${format.count(loan.months, 'month')}`}
        />
        <ValueRow label="Interest so far" value={format.money(interestOf(made))} />
        <ValueRow label="Interest to come" value={format.money(interestOf(toCome))} />
      </Rows>
    </>
  );
  return (
    <Screen
      fixed
      title="Loan"
      action={<TextButton label="Edit" onPress={() => navigate('LoanForm', { id: loan.id })} />}
    >
      <List
        header={header}
        sections={[
          { title: 'To come', action: toggle, items: showsAll ? toCome : toCome.slice(0, 1) },
          { title: 'Paid', items: [...made].reverse() },
        ]}
        inSight={8}
        keyOf={({ date }) => date}
        renderItem={(payment) => <PaymentRow loanId={loan.id} payment={payment} />}
        empty={null}
        footer={
          <DeleteButton
            kind="loans"
            id={loan.id}
            warning="This also deletes its payments, and changes your past totals. To keep them, edit the loan and mark it paid off."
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
    </Row>
  );
}
