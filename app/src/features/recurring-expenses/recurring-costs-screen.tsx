import { categoryNames } from '@fleet/core/expenses/expense';
import { smallestCoin } from '@fleet/core/money/cents';
import {
  amountEachTime,
  intervalOf,
  type RecurringCost,
  subjectOf,
} from '@fleet/core/recurring-expenses/recurring-costs';
import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useAccount, useRecords } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { Button } from '../../ui/buttons';
import { Figure, Money } from '../../ui/figures';
import { dotted, useFormat } from '../../ui/format';
import { Card, Inline } from '../../ui/layout';
import { List } from '../../ui/list';
import { EmptyState } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { useSearch } from '../../ui/search';
import { Text } from '../../ui/text';
import { categoryIcons } from '../expenses/expense-row';
import { WaitingMark } from '../offline/waiting-mark';
import { useCarName } from '../vehicles/use-car-name';
import { useRecurringCosts } from './use-recurring-costs';

export function RecurringCostsScreen({ route: { params }, navigation }: ScreenProps<'RecurringCosts'>): ReactNode {
  const cars = useRecords('vehicles');
  const car = cars.get(params?.vehicleId ?? '');
  const { running, ended, perMonth } = useRecurringCosts(params?.vehicleId);
  const forCar = car ? { defaults: { vehicleId: car.id } } : {};
  const addExpense = (): void => navigation.navigate('RecurringExpenseForm', forCar);
  const addLoan = (): void => navigation.navigate('LoanForm', forCar);
  const count = running.length + ended.length;
  const { query, matches, box, noMatch } = useSearch('recurring costs', count);

  function isFound(cost: RecurringCost): boolean {
    const { category, note } = subjectOf(cost);
    return matches(categoryNames[category], note, cars.get(cost.record.vehicleId ?? '')?.name ?? 'Fleet-wide');
  }

  const header = count > 0 && !query && (
    <Card>
      <Figure variant="hero" label={dotted(car?.name, 'In an average month')} value={perMonth} />
      <Inline wrap>
        <Button small kind="secondary" label="Add expense" onPress={addExpense} />
        <Button small kind="secondary" label="Add loan" onPress={addLoan} />
      </Inline>
    </Card>
  );
  return (
    <Screen fixed title="Recurring costs">
      {box}
      <List
        header={header}
        sections={[{ items: running.filter(isFound) }, { title: 'Ended', items: ended.filter(isFound) }]}
        inSight={8}
        keyOf={({ record }) => record.id}
        renderItem={(cost) => <CostRow cost={cost} />}
        empty={
          noMatch ?? (
            <EmptyState
              icon={Repeat}
              title="Nothing repeats yet"
              text="Enter insurance, parking or a loan once, and each payment adds itself on its day."
            >
              <Button label="Add a recurring expense" onPress={addExpense} />
              <Button kind="secondary" label="Add a loan" onPress={addLoan} />
            </EmptyState>
          )
        }
      />
    </Screen>
  );
}

function CostRow({ cost }: { cost: RecurringCost }): ReactNode {
  const { navigate } = useNavigation();
  const format = useFormat();
  const { id, vehicleId, nextDate } = cost.record;
  const carName = useCarName(vehicleId);
  const { category, note } = subjectOf(cost);
  const trailing = (
    <>
      <Money amount={amountEachTime(cost, smallestCoin(useAccount().currency))} />
      <Text variant="caption">a {intervalOf(cost)}</Text>
      <WaitingMark id={id} />
    </>
  );
  return (
    <Row
      icon={categoryIcons[category]}
      title={categoryNames[category]}
      trailing={trailing}
      onPress={() => navigate(cost.kind === 'loans' ? 'Loan' : 'RecurringExpenseForm', { id })}
    >
      <Text variant="caption" numberOfLines={2}>
        {dotted(carName ?? 'Fleet-wide', note)}
      </Text>
      {nextDate && <Text variant="caption">Next on {format.day(nextDate)}</Text>}
    </Row>
  );
}
