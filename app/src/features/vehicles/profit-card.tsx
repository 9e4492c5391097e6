import { recordsOfCar, sumTotals, totalsByCarAndMonth } from '@fleet/core/finances/totals';
import { addMonths, type Month, monthOf, monthPeriod, monthsOf } from '@fleet/core/time/days';
import type { Vehicle } from '@fleet/core/vehicles/vehicle';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useAccount, useBooks, useToday } from '../../data/hooks';
import { Badge } from '../../ui/badge';
import { BarChart } from '../../ui/bar-chart';
import { Figure } from '../../ui/figures';
import { useFormat } from '../../ui/format';
import { Card, Inline, Stack } from '../../ui/layout';
import { WaitingMark } from '../offline/waiting-mark';
import { statusBadges } from './car-options';

export function ProfitCard({ car }: { car: Vehicle }): ReactNode {
  const { navigate } = useNavigation();
  const books = useBooks();
  const { currency } = useAccount();
  const thisMonth = monthOf(useToday());
  const firstMonth = addMonths(thisMonth, -5);
  const rows = useMemo(
    () =>
      totalsByCarAndMonth(
        recordsOfCar(books, car.id),
        { from: monthPeriod(firstMonth).from, to: monthPeriod(thisMonth).to },
        currency,
      ),
    [books, car.id, firstMonth, thisMonth, currency],
  );
  const totalsOf = (month: Month) => sumTotals(rows.filter((row) => row.month === month));
  const open = (month: Month, only?: 'income' | 'expenses'): void =>
    navigate('Shares', { period: monthPeriod(month), vehicleId: car.id, only });
  const { income, expenses, net } = totalsOf(thisMonth);
  return (
    <Card>
      <Inline spread wrap align="flex-start">
        <Figure
          variant="hero"
          label={`${useFormat().date(thisMonth, { month: 'long' })} profit`}
          value={net}
          onPress={() => open(thisMonth)}
        />
        <Stack gap={4} align="flex-end">
          <Badge {...statusBadges[car.status]} />
          <WaitingMark id={car.id} />
        </Stack>
      </Inline>
      <Inline gap={32} wrap>
        <Figure label="Income" value={income} onPress={() => open(thisMonth, 'income')} />
        <Figure label="Expenses" value={expenses} onPress={() => open(thisMonth, 'expenses')} />
      </Inline>
      {rows.length > 0 && (
        <BarChart
          bars={monthsOf(firstMonth, thisMonth).map((month) => ({ month, amount: totalsOf(month).net }))}
          onPress={open}
        />
      )}
    </Card>
  );
}
