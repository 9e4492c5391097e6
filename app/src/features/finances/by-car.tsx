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
import { Rows } from '../../ui/layout';
import { List } from '../../ui/list';
import { EmptyState } from '../../ui/notice';
import { MonthPicker } from '../../ui/pickers/month-picker';
import { LONG_LIST, useSearch } from '../../ui/search';
import { useSetting } from '../performance/measures';
import { rankCars } from '../performance/rank-cars';
import { type Ranking, RankingChips, rankingPeriod } from '../performance/ranking-chips';
import { isCarFound } from '../vehicles/car-options';
import { CarRow } from './car-row';
import { carlessRows } from './carless-rows';
import { TotalsCard } from './totals-card';

export function ByCar(): ReactNode {
  const { navigate } = useNavigation();
  const setting = useSetting();
  const {
    books,
    today,
    account: { currency },
  } = setting;
  const [month = monthOf(today), setMonth] = useUiState('financesMonth');
  const [ranking, setRanking] = useState<Ranking>({});
  const period = useMemo(() => rankingPeriod(month, ranking.span), [month, ranking.span]);
  const { cars, total, ...carless } = useMemo(() => fleetTotals(books, period, currency), [books, period, currency]);
  const ranked = useMemo(() => rankCars(cars, ranking, period, setting), [cars, ranking, period, setting]);
  const { query, matches, box, noMatch } = useSearch('cars', cars.length);
  const isLong = cars.length >= LONG_LIST;

  const largest = Math.max(1, ...cars.flatMap(({ income, expenses }) => [income, expenses]));
  const open = (part: Omit<Routes['Shares'], 'period'>): void => navigate('Shares', { period, ...part });
  const lastRows = carlessRows(carless, matches, (only) => open({ vehicleId: null, only }));
  return (
    <>
      <MonthPicker month={month} since={monthOf(period.from)} onChange={setMonth} />
      <List
        header={
          <>
            {/* What a search finds must fit above the keyboard. */}
            {!query && <TotalsCard label="Fleet net" totals={total} onPress={(only) => open({ only })} />}
            {cars.length > 0 && <RankingChips ranking={ranking} isLong={isLong} onChange={setRanking} />}
            {box}
          </>
        }
        sections={[{ items: query ? ranked.filter(({ car }) => isCarFound(car, matches)) : ranked }]}
        inSight={isLong ? 6 : 7}
        keyOf={({ car }) => car.id}
        renderItem={(row) => (
          <CarRow
            {...row}
            rank={isLong ? row.rank : undefined}
            largest={largest}
            isLosing={isOnLosingStreak(moneyOfCar(books, row.car.id), month, today, currency)}
            onPress={() => open({ vehicleId: row.car.id })}
          />
        )}
        footer={<Rows>{lastRows}</Rows>}
        empty={query ? lastRows.length === 0 && noMatch : <NoCars />}
      />
    </>
  );
}

function NoCars(): ReactNode {
  const { navigate } = useNavigation();
  return (
    <EmptyState
      icon={ChartColumn}
      title="No cars to compare"
      text="Each car’s income, expenses and net appear here, month by month."
    >
      <Button label="Add a car" onPress={() => navigate('VehicleForm', {})} />
      <Button kind="secondary" label="Import from Turo" onPress={() => navigate('Import')} />
    </EmptyState>
  );
}
