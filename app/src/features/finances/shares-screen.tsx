import { expenseShares, incomeShares, type Share, sumShares, totalsOfShares } from '@fleet/core/finances/shares';
import { type ReactNode, useMemo } from 'react';
import { useAccount, useBooks } from '../../data/hooks';
import type { ScreenProps } from '../../shell/routes';
import { Figure } from '../../ui/figures';
import { useFormat } from '../../ui/format';
import { Card } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { ShareList } from './share-list';
import { TotalsCard } from './totals-card';

/** The trips and expenses behind a total. */
export function SharesScreen({ route }: ScreenProps<'Shares'>): ReactNode {
  const { period, vehicleId, only } = route.params;
  const books = useBooks();
  const { currency } = useAccount();
  const when = useFormat().period(period);
  const shares = useMemo((): Share[] => {
    const income = only === 'expenses' ? [] : incomeShares(books, period, currency);
    const expenses = only === 'income' ? [] : expenseShares(books, period, currency);
    return [...income, ...expenses].filter(({ record }) => vehicleId === undefined || record.vehicleId === vehicleId);
  }, [books, period, currency, vehicleId, only]);

  const withNoCar = only === 'income' ? 'Unassigned' : 'Fleet-wide';
  return (
    <Screen fixed title={vehicleId === null ? withNoCar : (books.vehicles.get(vehicleId ?? '')?.name ?? 'All cars')}>
      <ShareList shares={shares} namesCars={vehicleId === undefined}>
        {only ? (
          <Card>
            <Figure variant="hero" label={`${when} ${only}`} value={sumShares(shares)} />
          </Card>
        ) : (
          <TotalsCard label={`${when} net`} totals={totalsOfShares(shares)} />
        )}
      </ShareList>
    </Screen>
  );
}
