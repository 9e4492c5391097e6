import { groupBy, sortBy } from '@fleet/core/collections';
import { categoryNames } from '@fleet/core/expenses/expense';
import { toDecimal } from '@fleet/core/money/cents';
import { ofCar } from '@fleet/core/records/indexes';
import { monthOf } from '@fleet/core/time/days';
import { useNavigation } from '@react-navigation/native';
import Receipt from 'lucide-react-native/icons/receipt';
import { type ReactNode, useMemo } from 'react';
import { useRecords } from '../../data/hooks';
import { AddButton, Button } from '../../ui/buttons';
import { useFormat } from '../../ui/format';
import { Inline, Rows, Stack } from '../../ui/layout';
import { idOf, List } from '../../ui/list';
import { EmptyState } from '../../ui/notice';
import { useSearch } from '../../ui/search';
import { RecurringCostsRow } from '../recurring-expenses/recurring-costs-row';
import { ExpenseRow } from './expense-row';

/** One car's expenses, latest first. */
export function ExpenseList({ vehicleId }: { vehicleId: string }): ReactNode {
  const { navigate } = useNavigation();
  const expenses = useRecords('expenses');
  const format = useFormat();
  const latestFirst = useMemo(
    () => sortBy(ofCar(expenses, vehicleId), ({ startDate }) => startDate, 'descending'),
    [expenses, vehicleId],
  );
  const { query, matches, box, noMatch } = useSearch('expenses', latestFirst.length, 1);
  const found = latestFirst.filter(({ category, note, amount }) =>
    matches(categoryNames[category], note, toDecimal(amount)),
  );
  const add = (): void => navigate('ExpenseForm', { defaults: { vehicleId } });
  return (
    <>
      {box && (
        <Inline>
          <Stack grow>{box}</Stack>
          <AddButton label="Add expense" onPress={add} />
        </Inline>
      )}
      <List
        sections={[...groupBy(found, ({ startDate }) => monthOf(startDate))].map(([month, items]) => ({
          title: format.month(month),
          items,
        }))}
        inSight={10}
        keyOf={idOf}
        header={
          !query && (
            <Rows>
              <RecurringCostsRow vehicleId={vehicleId} />
            </Rows>
          )
        }
        renderItem={(expense) => <ExpenseRow expense={expense} />}
        empty={
          noMatch ?? (
            <EmptyState icon={Receipt} title="No expenses yet" text="Profit is only right when every cost is in.">
              <Button label="Add an expense" onPress={add} />
            </EmptyState>
          )
        }
      />
    </>
  );
}
