import { type CarTotals, fleetTotals } from '@fleet/core/finances/fleet-totals';
import type { Cents } from '@fleet/core/money/cents';
import { monthOf, monthPeriod } from '@fleet/core/time/days';
import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useAccount, useBooks, useToday } from '../../data/hooks';
import type { Routes } from '../../shell/routes';
import { useUiState } from '../../shell/ui-state';
import { Button } from '../../ui/buttons';
import { Meter, Money } from '../../ui/figures';
import { useFormat } from '../../ui/format';
import { Rows, Stack } from '../../ui/layout';
import { List } from '../../ui/list';
import { EmptyState } from '../../ui/notice';
import { MonthPicker } from '../../ui/pickers/month-picker';
import { Row } from '../../ui/row';
import { TotalsCard } from './totals-card';

export function ByCar(): ReactNode {
  const { navigate } = useNavigation();
  const books = useBooks();
  const { currency } = useAccount();
  const thisMonth = monthOf(useToday());
  const [month = thisMonth, setMonth] = useUiState('financesMonth');
  const { cars, unassigned, fleetWide, total } = useMemo(
    () => fleetTotals(books, monthPeriod(month), currency),
    [books, month, currency],
  );
  const largest = Math.max(1, ...cars.flatMap(({ income, expenses }) => [income, expenses]));
  const open = (part: Omit<Routes['Shares'], 'period'>): void =>
    navigate('Shares', { period: monthPeriod(month), ...part });
  return (
    <>
      <MonthPicker month={month} onChange={setMonth} />
      <List
        header={<TotalsCard label="Fleet net" totals={total} onPress={(only) => open({ only })} />}
        sections={[{ items: cars }]}
        keyOf={({ car }) => car.id}
        renderItem={(totals) => (
          <CarRow {...totals} largest={largest} onPress={() => open({ vehicleId: totals.car.id })} />
        )}
        footer={
          <Rows>
            {unassigned !== 0 && (
              <Row
                title="Unassigned"
                subtitle="Income with no car"
                trailing={<Money amount={unassigned} />}
                onPress={() => open({ vehicleId: null, only: 'income' })}
              />
            )}
            {fleetWide !== 0 && (
              <Row
                title="Fleet-wide"
                subtitle="Expenses with no car"
                trailing={<Money amount={-fleetWide} color="ink" />}
                onPress={() => open({ vehicleId: null, only: 'expenses' })}
              />
            )}
          </Rows>
        }
        empty={
          <EmptyState
            icon={ChartColumn}
            title="No cars to compare"
            text="Each car’s income, expenses and net appear here, month by month."
          >
            <Button label="Add a car" onPress={() => navigate('VehicleForm', {})} />
          </EmptyState>
        }
      />
    </>
  );
}

function CarRow({
  car,
  income,
  expenses,
  net,
  largest,
  onPress,
}: CarTotals & { largest: Cents; onPress(): void }): ReactNode {
  const { money } = useFormat();
  const trailing = (
    <>
      <Money amount={net} />
      <Stack gap={3} style={styles.bars}>
        <Meter parts={[{ color: 'accent', value: income }]} outOf={largest} track={false} />
        <Meter parts={[{ color: 'faint', value: expenses }]} outOf={largest} track={false} />
      </Stack>
    </>
  );
  return (
    <Row
      title={car.name}
      subtitle={`${money(income)} in · ${money(expenses)} out`}
      trailing={trailing}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ bars: { width: 88 } });
