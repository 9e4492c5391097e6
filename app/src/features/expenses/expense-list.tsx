import { groupBy, sortBy } from '@fleet/core/collections';
import { categoryNames } from '@fleet/core/expenses/expense';
import { toDecimal } from '@fleet/core/money/cents';
import { ofCar } from '@fleet/core/records/indexes';
import { monthOf } from '@fleet/core/time/days';
import { useNavigation } from '@react-navigation/native';
import Receipt from 'lucide-react-native/icons/receipt';
import { type ReactNode, useMemo, useState } from 'react';
import { useRecords } from '../../data/hooks';
import { AddButton, Button } from '../../ui/buttons';
import { useFormat } from '../../ui/format';
import { Inline, Rows, Stack } from '../../ui/layout';
import { idOf, List } from '../../ui/list';
import { EmptyState } from '../../ui/notice';
import { matcherFor, SearchBox } from '../../ui/search';
import { RecurringCostsRow } from '../recurring-expenses/recurring-costs-row';
import { ExpenseRow } from './expense-row';

/** One car's expenses, latest first. */
export function ExpenseList({ vehicleId }: { vehicleId: string }): ReactNode {
  const { navigate } = useNavigation();
  const expenses = useRecords('expenses');
  const format = useFormat();
  const [query, setQuery] = useState('');
  const latestFirst = useMemo(
    () => sortBy(ofCar(expenses, vehicleId), ({ startDate }) => startDate, 'descending'),
    [expenses, vehicleId],
  );
  const matches = matcherFor(query);
  const found = latestFirst.filter(({ category, note, amount }) =>
    matches(categoryNames[category], note, toDecimal(amount)),
  );
  const add = (): void => navigate('ExpenseForm', { defaults: { vehicleId } });
  return (
    <>
      {latestFirst.length > 0 && (
        <Inline>
          <Stack grow>
            <SearchBox label="Search expenses" value={query} onChange={setQuery} />
          </Stack>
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
          <EmptyState
            icon={Receipt}
            title={query ? 'No expenses match' : 'No expenses yet'}
            text="Profit is only right when every cost is in."
          >
            <Button label="Add an expense" onPress={add} />
          </EmptyState>
        }
      />
    </>
  );
}
