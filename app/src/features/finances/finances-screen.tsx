import { yearOf } from '@fleet/core/reports/periods';
import type { ReportScope } from '@fleet/core/reports/scope';
import { type Month, monthOf, monthPeriod } from '@fleet/core/time/days';
import { type ReactNode, useState } from 'react';
import { useToday } from '../../data/hooks';
import { useUiStateSetter } from '../../shell/ui-state';
import { TabScreen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { CashCalendar } from '../reports/cash-calendar';
import { ReportView } from '../reports/report-view';
import { ByCar } from './by-car';

const views = ['By car', 'Cash calendar', 'Reports'] as const;

export function FinancesScreen(): ReactNode {
  const today = useToday();
  const [view, setView] = useState<(typeof views)[number]>('By car');
  const setMonth = useUiStateSetter('financesMonth');
  const [year, setYear] = useState(yearOf(today));
  const [scope, setScope] = useState<ReportScope>({
    period: monthPeriod(monthOf(today)),
    basis: 'earned',
    vehicleIds: [],
  });

  function openMonth(month: Month): void {
    setMonth(month);
    setView('By car');
  }

  return (
    <TabScreen fixed title="Finances">
      <Segmented options={views} value={view} onChange={setView} />
      {view === 'By car' && <ByCar />}
      {view === 'Cash calendar' && <CashCalendar year={year} onChangeYear={setYear} onOpenMonth={openMonth} />}
      {view === 'Reports' && <ReportView scope={scope} onChange={setScope} />}
    </TabScreen>
  );
}
