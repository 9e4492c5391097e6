import { cashCalendar } from '@fleet/core/reports/cash-calendar';
import { yearPeriod } from '@fleet/core/reports/periods';
import type { Month } from '@fleet/core/time/days';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useAccount, useBooks } from '../../data/hooks';
import { BarChart } from '../../ui/bar-chart';
import { Button } from '../../ui/buttons';
import { Scrolling } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TotalsCard } from '../finances/totals-card';
import { MonthCells } from './month-cells';
import { YearStepper } from './year-stepper';

interface Props {
  year: number;
  onChangeYear(year: number): void;
  onOpenMonth(month: Month): void;
}

export function CashCalendar({ year, onChangeYear, onOpenMonth }: Props): ReactNode {
  const { navigate } = useNavigation();
  const books = useBooks();
  const { currency } = useAccount();
  const { months, total } = useMemo(() => cashCalendar(books, year, currency), [books, year, currency]);
  return (
    <>
      <YearStepper year={year} onChange={onChangeYear} />
      <Scrolling>
        <TotalsCard
          label="Net for the year"
          totals={total}
          onPress={(only) => navigate('Shares', { period: yearPeriod(year), only })}
        >
          {months.every(({ isEmpty }) => isEmpty) ? (
            <>
              <Text color="muted">No income or expenses in {year}.</Text>
              <Button small kind="secondary" label="Import a file" onPress={() => navigate('Import')} />
            </>
          ) : (
            <BarChart
              bars={months.map(({ month, income, expenses }) => ({ month, amount: income, expenses }))}
              onPress={onOpenMonth}
            />
          )}
        </TotalsCard>
        <MonthCells months={months} onPress={onOpenMonth} />
      </Scrolling>
    </>
  );
}
