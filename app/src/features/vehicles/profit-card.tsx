import type { Totals } from '@fleet/core/finances/totals';
import { carBooks, totalsWithin } from '@fleet/core/performance/car-books';
import { addDays, addMonths, type Month, monthOf, monthPeriod, monthsOf } from '@fleet/core/time/days';
import type { Vehicle } from '@fleet/core/vehicles/vehicle';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../ui/badge';
import { BarChart } from '../../ui/bar-chart';
import { Figure } from '../../ui/figures';
import { Card, Divider, Inline, Stack } from '../../ui/layout';
import { WaitingMark } from '../offline/waiting-mark';
import { MeasureFigure } from '../performance/measure-figure';
import { useSetting } from '../performance/measures';
import { getStatusBadge } from './car-options';

export function ProfitCard({ car }: { car: Vehicle }): ReactNode {
  const { navigate } = useNavigation();
  const { books, account, today, format } = useSetting();
  const thisMonth = monthOf(today);
  const period = monthPeriod(thisMonth);
  const getTotals = (month: Month): Totals => totalsWithin(carBooks(books, car), monthPeriod(month), account.currency);
  const recentMonths = monthsOf(addMonths(thisMonth, -5), thisMonth).map((month) => ({ month, ...getTotals(month) }));
  const open = (month: Month): void => navigate('Shares', { period: monthPeriod(month), vehicleId: car.id });
  return (
    <Card>
      <Inline spread wrap align="flex-start">
        <Figure
          variant="hero"
          label={`${format.date(thisMonth, { month: 'long' })} profit`}
          value={getTotals(thisMonth).net}
          onPress={() => open(thisMonth)}
        />
        <Stack gap={4} align="flex-end">
          <Badge {...getStatusBadge(car, today)} />
          <WaitingMark id={car.id} />
        </Stack>
      </Inline>
      <Inline wrap style={styles.figures}>
        <MeasureFigure name="bookedNights" car={car} period={period} />
        <MeasureFigure name="perNight" car={car} period={period} />
      </Inline>
      {recentMonths.some(({ income, expenses }) => income !== 0 || expenses !== 0) && (
        <BarChart bars={recentMonths.map(({ month, net }) => ({ month, amount: net }))} onPress={open} />
      )}
      <Divider />
      <Inline wrap style={styles.figures}>
        <MeasureFigure name="paidBack" car={car} period={period} />
        <MeasureFigure name="paidBackBy" car={car} period={period} />
        <MeasureFigure
          name="runningCost"
          car={car}
          period={{ from: addDays(today, -364), to: today }}
          over="12 months"
        />
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({ figures: { columnGap: 22 } });
