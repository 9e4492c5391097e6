import { addDays, type Month } from '@fleet/core/time/days';
import { useNavigation } from '@react-navigation/native';
import Car from 'lucide-react-native/icons/car';
import { type ReactNode, useEffect, useState } from 'react';
import { useToday } from '../../data/hooks';
import { Button, Chip, Tappable } from '../../ui/buttons';
import { useFormat } from '../../ui/format';
import { Inline } from '../../ui/layout';
import { EmptyState } from '../../ui/notice';
import { MonthGrid } from '../../ui/pickers/month-picker';
import { useSearch } from '../../ui/search';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { isCarFound } from '../vehicles/car-options';
import { Grid } from './grid';
import { Legend } from './legend';
import { type CalendarRow, useCalendarRows } from './use-calendar-rows';
import { useRenderRange, useViewport, type Viewport } from './use-viewport';

export function Calendar(): ReactNode {
  const { navigate } = useNavigation();
  const rows = useCalendarRows();
  if (rows.length > 0) return <FilledCalendar rows={rows} />;
  return (
    <EmptyState icon={Car} title="No cars to show" text="Each car gets a row here, with its booked and free days.">
      <Button label="Add a car" onPress={() => navigate('VehicleForm', {})} />
    </EmptyState>
  );
}

function FilledCalendar({ rows }: { rows: CalendarRow[] }): ReactNode {
  const viewport = useViewport(addDays(useToday(), -1));
  const { query, matches, box, noMatch } = useSearch('cars', rows.length);
  const found = query ? rows.filter(({ car }) => (car ? isCarFound(car, matches) : matches('Unassigned'))) : rows;
  useEffect(() => {
    if (query) viewport.showFirstRow();
  }, [query, viewport]);
  return (
    <>
      <Toolbar viewport={viewport} />
      {box}
      <Grid rows={found} viewport={viewport} />
      {found.length > 0 ? <Legend /> : noMatch}
    </>
  );
}

function Toolbar({ viewport }: { viewport: Viewport }): ReactNode {
  const { startAt } = viewport;
  const month = useRenderRange(viewport, (range) => range.month);
  const { navigate } = useNavigation();
  const today = useToday();
  // A month's full name could wrap the line, and make the grid jump in the middle of a scroll.
  const title = useFormat().shortMonth(month);
  const [isChoosing, setChoosing] = useState(false);

  function jump(to: Month): void {
    setChoosing(false);
    startAt(`${to}-01`);
  }

  return (
    <Inline spread wrap>
      <Tappable aria-label={`${title}, choose another month`} onPress={() => setChoosing(true)}>
        <Text variant="heading">{title}</Text>
      </Tappable>
      <Inline>
        <Chip label="Free cars" onPress={() => navigate('FreeCars')} />
        <Chip label="Today" onPress={() => startAt(addDays(today, -1))} />
      </Inline>
      {isChoosing && (
        <Sheet title="Month" onClose={() => setChoosing(false)}>
          <MonthGrid month={month} onChange={jump} />
        </Sheet>
      )}
    </Inline>
  );
}
