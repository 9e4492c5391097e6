import { sortBy } from '@fleet/core/collections';
import { fleetTotals } from '@fleet/core/finances/fleet-totals';
import { isOnLosingStreak } from '@fleet/core/performance/losing-streak';
import { moneyOfCar } from '@fleet/core/records/indexes';
import { monthOf } from '@fleet/core/time/days';
import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { type ReactNode, useMemo, useState } from 'react';
import type { Routes } from '../../shell/routes';
import { useUiState } from '../../shell/ui-state';
import { Button } from '../../ui/buttons';
import { Money } from '../../ui/figures';
import { Rows } from '../../ui/layout';
import { List } from '../../ui/list';
import { EmptyState } from '../../ui/notice';
import { MonthPicker } from '../../ui/pickers/month-picker';
import { Row } from '../../ui/row';
import { measures, useSetting } from '../performance/measures';
import { type Ranking, RankingChips, rankingPeriod } from '../performance/ranking-chips';
import { CarRow } from './car-row';
import { TotalsCard } from './totals-card';

export function ByCar(): ReactNode {
  const { navigate } = useNavigation();
  const setting = useSetting();
  const {
    books,
    today,
    format,
    account: { currency },
  } = setting;
  const [month = monthOf(today), setMonth] = useUiState('financesMonth');
  const [ranking, setRanking] = useState<Ranking>({});
  const period = useMemo(() => rankingPeriod(month, ranking.span), [month, ranking.span]);
  const { cars, unassigned, fleetWide, total } = useMemo(
    () => fleetTotals(books, period, currency),
    [books, period, currency],
  );
  const ranked = useMemo(() => {
    const rows = cars.map((totals) => ({
      ...totals,
      measured: ranking.measure && measures[ranking.measure].of(totals.car, period, setting),
    }));
    return sortBy(rows, ({ measured }) => measured?.score ?? -Infinity, 'descending');
  }, [cars, ranking.measure, period, setting]);

  const largest = Math.max(1, ...cars.flatMap(({ income, expenses }) => [income, expenses]));
  const open = (part: Omit<Routes['Shares'], 'period'>): void => navigate('Shares', { period, ...part });
  return (
    <>
      <MonthPicker month={month} onChange={setMonth} />
      <List
        header={
          <>
            <TotalsCard
              label={ranking.span ? `Fleet net, ${format.period(period)}` : 'Fleet net'}
              totals={total}
              onPress={(only) => open({ only })}
            />
            {cars.length > 0 && <RankingChips ranking={ranking} onChange={setRanking} />}
          </>
        }
        sections={[{ items: ranked }]}
        inSight={7}
        keyOf={({ car }) => car.id}
        renderItem={(row) => (
          <CarRow
            {...row}
            largest={largest}
            isLosing={isOnLosingStreak(moneyOfCar(books, row.car.id), month, today, currency)}
            onPress={() => open({ vehicleId: row.car.id })}
          />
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
            <Button kind="secondary" label="Import from Turo" onPress={() => navigate('Import')} />
          </EmptyState>
        }
      />
    </>
  );
}
