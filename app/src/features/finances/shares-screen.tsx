import { categories } from '@fleet/core/expenses/expense';
import { sumShares } from '@fleet/core/finances/shares';
import { entriesBehind, type TotalQuery } from '@fleet/core/reports/entries-behind';
import { lines } from '@fleet/core/reports/lines';
import { bases } from '@fleet/core/reports/scope';
import { totalsOf } from '@fleet/core/reports/sums';
import { earlierOf, laterOf } from '@fleet/core/time/days';
import { useNavigation } from '@react-navigation/native';
import Receipt from 'lucide-react-native/icons/receipt';
import { type ReactNode, useMemo } from 'react';
import { useAccount, useBooks, useToday } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { Button } from '../../ui/buttons';
import { Figure } from '../../ui/figures';
import { Card } from '../../ui/layout';
import { EmptyState } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useCarsName, usePeriodName } from '../reports/scope-names';
import { ShareList } from './share-list';
import { TotalsCard } from './totals-card';

/** The trips and expenses behind a total. */
export function SharesScreen({ route: { params } }: ScreenProps<'Shares'>): ReactNode {
  const { period, basis, vehicleIds = [], vehicleId, only, line } = params;
  const books = useBooks();
  const { currency } = useAccount();
  const when = usePeriodName(period);
  const shares = useMemo(() => entriesBehind(books, params, currency), [books, params, currency]);
  const cars = useCarsName(vehicleId ? [vehicleId] : vehicleIds);
  const withNoCar = only === 'income' ? 'Unassigned' : 'Fleet-wide';
  const part = line ? `· ${lines[line].name}` : only;
  const caption = basis && <Text variant="caption">{bases[basis].name}</Text>;
  return (
    <Screen fixed title={vehicleId === null ? withNoCar : cars}>
      <ShareList
        shares={shares}
        namesCars={vehicleId === undefined}
        namesPaidDays={basis === 'paid'}
        empty={only === 'expenses' ? <NoExpenses {...params} /> : undefined}
      >
        {part ? (
          <Card gap={4}>
            <Figure variant="hero" label={`${when} ${part}`} value={sumShares(shares)} />
            {caption}
          </Card>
        ) : (
          <TotalsCard label={`${when} net`} totals={totalsOf(shares)}>
            {caption}
          </TotalsCard>
        )}
      </ShareList>
    </Screen>
  );
}

/** The form starts with values that put the new expense in this list. */
function NoExpenses({ period, vehicleIds, vehicleId = vehicleIds?.[0], line }: TotalQuery): ReactNode {
  const { navigate } = useNavigation();
  const category = categories.find((each) => each === line);
  const defaults = {
    startDate: earlierOf(laterOf(useToday(), period.from), period.to),
    ...(vehicleId !== undefined && { vehicleId }),
    ...(category && { category }),
  };
  return (
    <EmptyState icon={Receipt} title="No expenses" text="Add fuel, cleaning or insurance to see what is really left.">
      <Button label="Add an expense" onPress={() => navigate('ExpenseForm', { defaults })} />
    </EmptyState>
  );
}
